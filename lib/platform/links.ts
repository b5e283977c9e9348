export interface LinksAdapter {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
