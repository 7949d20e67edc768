import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serial-queue';
import type { PageSetup, PdfPrinter } from '@/services/service-types';

const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_MS_PER_CHARACTER = 0.03;

function getPlatformOptions({ margin }: PageSetup): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  // Android's WebView otherwise applies the system font scale, which overflows the first page.
  return { textZoom: 100 };
}

async function renderPdf(html: string, page: PageSetup): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await pTimeout(
    printToFileAsync({ html, width: page.width, height: page.height, ...getPlatformOptions(page) }),
    { milliseconds: BASE_TIMEOUT_MS + html.length * TIMEOUT_MS_PER_CHARACTER },
  );
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createPdfPrinter(): PdfPrinter {
  // Concurrent print jobs can hang.
  const enqueuePrint = createSerialQueue();
  return {
    requiresCssMargin: Platform.OS !== 'ios',
    renderPdf: (html, page) => enqueuePrint(() => renderPdf(html, page)),
  };
}
