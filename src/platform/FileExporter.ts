/** The two ways in which a file leaves the app. */
export interface FileExporter {
  /**
   * Offers the file under its base name. Resolves whether or not the user shares, on iOS possibly
   * while the sheet is still open. Rejects only when the sheet fails to open.
   */
  openShareSheet(fileUri: string): Promise<void>;
  /**
   * Copies the file into a directory from `Pickers.pickDirectory` as `fileName`. Never overwrites,
   * and leaves no partial file when it rejects.
   */
  saveToDirectory(fileUri: string, directoryUri: string, fileName: string): Promise<void>;
}
