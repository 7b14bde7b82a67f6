export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, also if the user cancels. */
  shareLink: (link: { title: string; url: string }) => Promise<void>;
}
