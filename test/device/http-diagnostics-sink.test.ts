import { Platform } from 'react-native';

import { createHttpDiagnosticsSink } from '@/device/http-diagnostics-sink';

const ENDPOINT_URL = 'https://diagnostics.example/events';

function reportError(endpointUrl = ENDPOINT_URL) {
  createHttpDiagnosticsSink(endpointUrl, '1.2.3').report('export_error', 'pdf_failed');
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

test('posts exactly four fields, without cookies', () => {
  reportError();

  const [url, request] = fetch.mock.calls[0];
  expect({ url, ...request }).toMatchObject({
    url: ENDPOINT_URL,
    method: 'POST',
    credentials: 'omit',
  });
  expect(JSON.parse(request.body)).toEqual({
    eventName: 'export_error',
    code: 'pdf_failed',
    appVersion: '1.2.3',
    platform: Platform.OS,
  });
});

test('sends nothing without an endpoint', () => {
  reportError('');

  expect(fetch).not.toHaveBeenCalled();
});

test('aborts a request after five seconds', () => {
  reportError();

  jest.advanceTimersByTime(5000);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('does not retry a failed request', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  reportError();
  await jest.runAllTimersAsync();

  expect(fetch).toHaveBeenCalledTimes(1);
});
