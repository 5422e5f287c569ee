import { getNameKey } from './entryNames';

type PathKind = 'file' | 'directory';

/** The paths of an archive and their parent directories, compared as Windows and macOS do. */
export class PathRegistry {
  private readonly kindsByKey = new Map<string, PathKind>();

  hasPath(path: string): boolean {
    return this.kindsByKey.has(getNameKey(path));
  }

  /** Returns false when the path, or one of its parents, conflicts with a registered path. */
  registerPath(path: string, kind: PathKind): boolean {
    return this.registerKey(getNameKey(path), kind);
  }

  private registerKey(key: string, kind: PathKind): boolean {
    const registeredKind = this.kindsByKey.get(key);
    if (registeredKind !== undefined) return registeredKind === 'directory' && kind === 'directory';
    this.kindsByKey.set(key, kind);
    const separatorIndex = key.lastIndexOf('/');
    return separatorIndex === -1 || this.registerKey(key.slice(0, separatorIndex), 'directory');
  }
}
