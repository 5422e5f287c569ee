export type DeflateLevel = 0 | 1 | 6 | 9;

export interface NativeZipRequest {
  /** `file://` URIs with distinct base names. One unreadable file rejects the whole call. */
  sourceUris: string[];
  /** A `file://` URI that does not exist yet, in a directory that does. */
  outputUri: string;
  deflateLevel: DeflateLevel;
  /** Encrypts each entry with AES-256. */
  password: string | null;
}

/** The native compressor. Callers wait for one `zipFiles` call to settle before the next. */
export interface NativeZip {
  /** Writes one entry for each source, in order, under its base name. */
  zipFiles(request: NativeZipRequest): Promise<void>;
  /** Makes the running call reject before its next file. */
  cancelJob(): void;
}
