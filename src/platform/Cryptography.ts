export interface Cryptography {
  createUuid(): string;
  /** Hashes in native code. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>>;
}
