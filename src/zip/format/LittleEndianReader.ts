import { assertFieldAtMost } from './fieldAssertions';

/** Reads a record's fields in order. Reading past the end throws `ARCHIVE_CORRUPT`. */
export class LittleEndianReader {
  private readonly bytes: Uint8Array;
  private readonly view: DataView;
  private readonly sizeBytes: number;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.sizeBytes = bytes.length;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get remainingBytes(): number {
    return this.sizeBytes - this.offset;
  }

  readUint8(): number {
    return this.view.getUint8(this.skipBytes(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.skipBytes(2), true);
  }

  readUint32(): number {
    return this.view.getUint32(this.skipBytes(4), true);
  }

  readUint64(): number {
    return this.readUint32() + this.readUint32() * 2 ** 32;
  }

  readBytes(length: number): Uint8Array {
    const start = this.skipBytes(length);
    return this.bytes.subarray(start, start + length);
  }

  /** Returns the offset of the first skipped byte. */
  skipBytes(length: number): number {
    const start = this.offset;
    this.offset += length;
    assertFieldAtMost('field end offset', this.offset, this.sizeBytes);
    return start;
  }
}
