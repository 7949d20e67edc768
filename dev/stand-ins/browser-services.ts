import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { readDeviceLocale } from '@/device/device-locale';
import { createHttpDiagnosticsSink } from '@/device/http-diagnostics-sink';
import type { DeviceLocale, PdfPrinter, Services } from '@/services/service-types';

import { DIAGNOSTICS_ROUTE, PRINT_ROUTE } from '../helper-routes';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFileService } from './browser-file-service';

const helperPrinter: PdfPrinter = {
  requiresCssMargin: true,
  async renderPdf(html, { width, height }) {
    const response = await fetch(PRINT_ROUTE, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html, width, height }),
    });
    if (!response.ok) throw new Error(`${PRINT_ROUTE} returned status ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  },
};

/** A browser has no clock setting, so the hour cycle is the default of its language. */
function readBrowserLocale(): DeviceLocale {
  const locale = readDeviceLocale();
  const timeFormat = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' });
  return { ...locale, uses24HourClock: !timeFormat.resolvedOptions().hour12 };
}

export function createBrowserServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? 'preview';
  return {
    appVersion,
    storage: AsyncStorage,
    diagnostics: createHttpDiagnosticsSink(DIAGNOSTICS_ROUTE, appVersion),
    files: browserFileService,
    printer: helperPrinter,
    DateTimePicker: BrowserDateTimePicker,
    createId: randomUUID,
    readLocale: readBrowserLocale,
    playLightHaptic: () => undefined,
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    isScreenReaderEnabled: async () => false,
  };
}
