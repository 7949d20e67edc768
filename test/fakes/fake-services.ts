import { randomUUID } from 'node:crypto';

import { MemoryFileService } from './memory-file-service';
import { MemoryStorage } from './memory-storage';
import { RecordingSink } from './recording-sink';

export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  timeZone: 'Europe/London',
  uses24HourClock: true,
};

export function createFakeServices(storedValues = {}) {
  return {
    appVersion: '1.2.3',
    storage: new MemoryStorage(storedValues),
    diagnostics: new RecordingSink(),
    files: new MemoryFileService(),
    // The "PDF" is the report's HTML, which a test can read as text.
    printer: { requiresCssMargin: true, renderPdf: async (html) => Buffer.from(html) },
    createId: randomUUID,
    readLocale: () => BRITISH_LOCALE,
    playLightHaptic() {},
    isScreenReaderEnabled: async () => false,
  };
}
