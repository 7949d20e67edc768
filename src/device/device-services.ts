import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { KeyValueStorage, Services } from '@/services/service-types';

import { AndroidDateTimePicker } from './android-date-time-picker';
import { readDeviceLocale } from './device-locale';
import { createFileService } from './file-service';
import { createHttpDiagnosticsSink } from './http-diagnostics-sink';
import { IosDateTimePicker } from './ios-date-time-picker';
import { createPaddedStorage } from './padded-storage';
import { createPdfPrinter } from './pdf-printer';
import { createReplicatedStorage } from './replicated-storage';

function createDeviceStorage(): KeyValueStorage {
  const primary = Platform.OS === 'ios' ? createPaddedStorage(AsyncStorage) : AsyncStorage;
  return createReplicatedStorage(primary);
}

function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const diagnosticsUrl: string = Constants.expoConfig?.extra?.diagnosticsUrl ?? '';
  return {
    appVersion,
    storage: createDeviceStorage(),
    diagnostics: createHttpDiagnosticsSink(diagnosticsUrl, appVersion),
    files: createFileService(),
    printer: createPdfPrinter(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    createId: randomUUID,
    readLocale: readDeviceLocale,
    playLightHaptic,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  };
}
