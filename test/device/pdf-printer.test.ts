import '../support/mock-native-modules';

import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfPrinter } from '@/device/pdf-printer';

import { fakeDevice } from '../fakes/fake-device';

const HTML = '<p>Report</p>';
const A4_PAGE = { width: 595, height: 842, margin: 42 };

afterEach(() => jest.useRealTimers());

test("passes the page size and only this platform's options", async () => {
  await createPdfPrinter().renderPdf(HTML, A4_PAGE);

  const platformOptions = Platform.select({
    ios: { margins: { top: 42, right: 42, bottom: 42, left: 42 } },
    android: { textZoom: 100 },
  });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    ...platformOptions,
  });
});

test('requires a CSS margin on Android only', () => {
  expect(createPdfPrinter().requiresCssMargin).toBe(Platform.OS === 'android');
});

test("returns the printed bytes and deletes expo-print's file", async () => {
  const bytes = await createPdfPrinter().renderPdf(HTML, A4_PAGE);

  expect(Buffer.from(bytes).toString()).toBe(HTML);
  expect(fakeDevice.disk.files.size).toBe(0);
});

describe('when a print job hangs', () => {
  let results;

  beforeEach(() => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    const printer = createPdfPrinter();
    results = Promise.allSettled([
      printer.renderPdf(HTML, A4_PAGE),
      printer.renderPdf(HTML, A4_PAGE),
    ]);
  });

  test('the next job does not start before the timeout', async () => {
    await jest.advanceTimersByTimeAsync(29_000);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  test('it rejects at the timeout and the next job succeeds', async () => {
    await jest.advanceTimersByTimeAsync(31_000);

    expect(await results).toMatchObject([
      { reason: { name: 'TimeoutError' } },
      { status: 'fulfilled' },
    ]);
  });
});
