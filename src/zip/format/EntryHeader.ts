import { type METHOD_DEFLATED, METHOD_STORED } from './constants';

/** Describes the bytes that follow an entry's local header. */
export interface PayloadInfo {
  method: typeof METHOD_STORED | typeof METHOD_DEFLATED;
  /** AES-256 is the only cipher that is read or written. */
  isEncrypted: boolean;
  crc32: number;
  compressedBytes: number;
  originalBytes: number;
}

export interface EntryHeader {
  /** Has no trailing slash, for directories too. */
  path: string;
  isDirectory: boolean;
  modifiedAtMs: number;
  payload: PayloadInfo;
}

export const EMPTY_PAYLOAD: PayloadInfo = {
  method: METHOD_STORED,
  isEncrypted: false,
  crc32: 0,
  compressedBytes: 0,
  originalBytes: 0,
};
