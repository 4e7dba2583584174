export interface PdfRenderer {
  /** Renders self-contained HTML to A4 pages with no network, and returns the URI of a temporary file. */
  renderPdf(html: string): Promise<string>;
}
