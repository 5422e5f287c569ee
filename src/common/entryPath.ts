/** Returns the last component of a `/`-separated path. */
export function getEntryName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns "" for a path at the top level. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}
