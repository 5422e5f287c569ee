export interface Links {
  /** Returns the URL that opens the app at the route `path`. */
  createDeepLink(path: string): string;
  copyToClipboard(url: string): Promise<void>;
}
