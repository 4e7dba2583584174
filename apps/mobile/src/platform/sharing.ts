export interface Sharing {
  /** Shows the system share sheet. Dismissing it is no error. */
  shareText(text: string): Promise<void>;
  /** uri comes from FileStore.getUri; fileName is the last segment of its path. */
  shareFile(file: { readonly uri: string; readonly fileName: string; readonly mimeType: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens an `https:` or `mailto:` URL in another app. Rejects when none handles it. */
  openUrl(url: string): Promise<void>;
}
