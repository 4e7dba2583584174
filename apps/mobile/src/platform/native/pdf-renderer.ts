import { Mutex } from 'async-mutex';
import type { PdfRenderer } from '../pdf-renderer';
import { convertToFileUri } from './file-uri';

const A4_SIZE_PT = { width: 595, height: 842 };
/** iOS ignores CSS page margins, and its default page colour is grey. */
const IOS_PAGE_OPTIONS = { padding: 36, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

export function createNativePdfRenderer(
  loadHtmlToPdf: () => typeof import('react-native-html-to-pdf'),
  createUuid: () => string,
): PdfRenderer {
  // The library converts one document at a time.
  const mutex = new Mutex();
  return {
    renderPdf: (html) =>
      mutex.runExclusive(async () => {
        const options = { html, fileName: createUuid(), ...A4_SIZE_PT, ...IOS_PAGE_OPTIONS };
        return convertToFileUri((await loadHtmlToPdf().generatePDF(options)).filePath);
      }),
  };
}
