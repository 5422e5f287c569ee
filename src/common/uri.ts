/** Appends plain-text `names` to an encoded `file://` directory URI. */
export function joinUri(directoryUri: string, ...names: string[]): string {
  return [directoryUri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

/** True for a document behind an Android content provider. */
export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}
