import type { FileInfo } from '@/platform/FileSystem';

interface NamedSource {
  readonly uri: string;
  readonly name: string;
}

export interface SourceFile extends NamedSource, Readonly<FileInfo> {
  readonly kind: 'file';
}

export interface SourceDirectory extends NamedSource {
  readonly kind: 'directory';
  readonly children: readonly SourceNode[];
}

/** A source that is gone, cannot be read, or that the user removed from a staged directory. */
interface OmittedSource extends NamedSource {
  readonly kind: 'missing' | 'unreadable' | 'removedByUser';
}

/** A scanned file or directory tree: the input of a build. */
export type SourceNode = SourceFile | SourceDirectory | OmittedSource;
