import type { DiagnosticsSink } from '@/services/service-types';

/** Forwards a report to `sink` only if `isEnabled` returns true at the time of the report. */
export function createGatedSink(sink: DiagnosticsSink, isEnabled: () => boolean): DiagnosticsSink {
  return {
    report(eventName, code) {
      if (isEnabled()) sink.report(eventName, code);
    },
  };
}
