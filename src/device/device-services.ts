import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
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

const REPLICA_DIRECTORY = 'replicas';

/** Android's documents are excluded from backup by the manifest. On iOS only the cache is. */
function createDeviceStorage(): KeyValueStorage {
  const isIos = Platform.OS === 'ios';
  return createReplicatedStorage(
    isIos ? createPaddedStorage(AsyncStorage) : AsyncStorage,
    new Directory(isIos ? Paths.cache : Paths.document, REPLICA_DIRECTORY),
  );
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
