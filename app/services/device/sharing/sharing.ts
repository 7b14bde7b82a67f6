/** Each method opens the system share sheet, and resolves when it closes, also if the user cancels. */
export interface Sharing {
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  /** `fileName` includes the extension. `text` is written as UTF-8. */
  shareTextFile: (file: { fileName: string; mimeType: string; text: string }) => Promise<void>;
  shareFile: (file: { fileName: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }) => Promise<void>;
}
