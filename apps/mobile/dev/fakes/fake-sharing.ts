import type { PdfRenderer } from '../../src/platform/pdf-renderer';
import type { Sharing } from '../../src/platform/sharing';
import { createBlobUri, resolveBlobUri } from './blob-uris';
import type { FakeContext } from './phone-host';

/** Shared text, copied text and opened URLs are appended to sharedTexts. A shared file goes to the host. */
export function createFakeSharing({ host, state }: FakeContext): Sharing {
  const recordText = async (text: string): Promise<void> =>
    state.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] }));
  return {
    shareText: recordText,
    copyText: recordText,
    openUrl: recordText,
    async shareFile({ uri, fileName }) {
      const blob = resolveBlobUri(uri);
      host.saveFile(new File([blob], blob.type === 'text/html' ? `${fileName}.html` : fileName));
    },
  };
}

/** A page cannot write a PDF, so the file holds the HTML, ready to print. */
export function createFakePdfRenderer(): PdfRenderer {
  return { renderPdf: async (html) => createBlobUri(new Blob([html], { type: 'text/html' })) };
}
