/** Fills a fixed-size record. Throws `RangeError` where `DataView` would truncate a value. */
export class LittleEndianWriter {
  private readonly bytes: Uint8Array<ArrayBuffer>;
  private readonly view: DataView;
  private offset = 0;

  constructor(sizeBytes: number) {
    this.bytes = new Uint8Array(sizeBytes);
    this.view = new DataView(this.bytes.buffer);
  }

  writeUint8(value: number): void {
    if ((value & 0xff) !== value) throw createRangeError(value, 8);
    this.view.setUint8(this.offset, value);
    this.offset += 1;
  }

  writeUint16(value: number): void {
    if ((value & 0xffff) !== value) throw createRangeError(value, 16);
    this.view.setUint16(this.offset, value, true);
    this.offset += 2;
  }

  writeUint32(value: number): void {
    if (value >>> 0 !== value) throw createRangeError(value, 32);
    this.view.setUint32(this.offset, value, true);
    this.offset += 4;
  }

  writeBytes(bytes: Uint8Array): void {
    this.bytes.set(bytes, this.offset);
    this.offset += bytes.length;
  }

  getBytes(): Uint8Array<ArrayBuffer> {
    return this.bytes;
  }
}

function createRangeError(value: number, bitCount: number): RangeError {
  return new RangeError(`value is ${value}; expected an unsigned ${bitCount}-bit integer`);
}
