/** The share sheet. Cancelling it resolves normally. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: { path: string; mimeType: string; message?: string }): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}
