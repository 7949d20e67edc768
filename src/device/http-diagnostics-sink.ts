import { Platform } from 'react-native';

import type { DiagnosticsSink } from '@/services/service-types';

const REQUEST_TIMEOUT_MS = 5000;

/** Sends nothing when `endpointUrl` is empty. A failed or slow request is dropped without a retry. */
export function createHttpDiagnosticsSink(
  endpointUrl: string,
  appVersion: string,
): DiagnosticsSink {
  return {
    report(eventName, code) {
      if (!endpointUrl) return;

      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      fetch(endpointUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ eventName, code, appVersion, platform: Platform.OS }),
        // A cookie would link one device's reports to each other.
        credentials: 'omit',
        signal: controller.signal,
      })
        .catch(() => undefined)
        .finally(() => clearTimeout(timer));
    },
  };
}
