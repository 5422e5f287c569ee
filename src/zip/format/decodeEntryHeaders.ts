import { ZipError } from '../ZipError';
import {
  AES_256_STRENGTH,
  AES_FIELD_ID,
  AES_PAYLOAD_OVERHEAD_BYTES,
  CENTRAL_HEADER_SIGNATURE,
  EXTRA_FIELD_HEADER_BYTES,
  FLAG_DATA_DESCRIPTOR,
  FLAG_ENCRYPTED,
  LOCAL_HEADER_FIXED_BYTES,
  LOCAL_HEADER_SIGNATURE,
  METHOD_DEFLATED,
  METHOD_STORED,
  ZIP64_FIELD_ID,
  ZIP64_SENTINEL,
} from './constants';
import type { PayloadInfo } from './EntryHeader';
import { assertFieldEquals } from './fieldAssertions';
import { LittleEndianReader } from './LittleEndianReader';

export interface CentralHeader {
  encodedName: Uint8Array;
  localHeaderOffset: number;
  hasDataDescriptor: boolean;
  payload: PayloadInfo;
}

/** Decodes the central directory header at the reader's position (APPNOTE 4.3.12). */
export function decodeCentralHeader(reader: LittleEndianReader): CentralHeader {
  assertFieldEquals('central header signature', reader.readUint32(), CENTRAL_HEADER_SIGNATURE);
  reader.skipBytes(4); // versions
  const flags = reader.readUint16();
  const headerMethod = reader.readUint16();
  reader.skipBytes(4); // time and date
  const crc32 = reader.readUint32();
  let compressedBytes = reader.readUint32();
  let originalBytes = reader.readUint32();
  const nameBytes = reader.readUint16();
  const extraFieldBytes = reader.readUint16();
  const commentBytes = reader.readUint16();
  reader.skipBytes(8); // start disk and attributes
  let localHeaderOffset = reader.readUint32();
  const encodedName = reader.readBytes(nameBytes);
  const extraFields = reader.readBytes(extraFieldBytes);
  reader.skipBytes(commentBytes);

  // iOS writes ZIP64 sizes for every entry, however small (APPNOTE 4.5.3).
  if (Math.max(originalBytes, compressedBytes, localHeaderOffset) === ZIP64_SENTINEL) {
    const zip64Field = getExtraField(extraFields, ZIP64_FIELD_ID);
    if (originalBytes === ZIP64_SENTINEL) originalBytes = zip64Field.readUint64();
    if (compressedBytes === ZIP64_SENTINEL) compressedBytes = zip64Field.readUint64();
    if (localHeaderOffset === ZIP64_SENTINEL) localHeaderOffset = zip64Field.readUint64();
  }

  const isEncrypted = (flags & FLAG_ENCRYPTED) !== 0;
  const method = isEncrypted ? decodeAesMethod(extraFields) : headerMethod;
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new ZipError('ARCHIVE_CORRUPT', `compression method is ${method}; expected 0 or 8`);
  }
  if (method === METHOD_STORED) {
    const overheadBytes = isEncrypted ? AES_PAYLOAD_OVERHEAD_BYTES : 0;
    assertFieldEquals('stored payload size', compressedBytes, originalBytes + overheadBytes);
  }
  return {
    encodedName,
    localHeaderOffset,
    hasDataDescriptor: (flags & FLAG_DATA_DESCRIPTOR) !== 0,
    payload: { method, isEncrypted, crc32, compressedBytes, originalBytes },
  };
}

/** Returns the whole size of a local header, given its fixed part (APPNOTE 4.3.7). */
export function decodeLocalHeaderSize(fixedPart: Uint8Array): number {
  const reader = new LittleEndianReader(fixedPart);
  assertFieldEquals('local header signature', reader.readUint32(), LOCAL_HEADER_SIGNATURE);
  reader.skipBytes(22); // fields that the central header repeats
  const nameBytes = reader.readUint16();
  const extraFieldBytes = reader.readUint16();
  return LOCAL_HEADER_FIXED_BYTES + nameBytes + extraFieldBytes;
}

function decodeAesMethod(extraFields: Uint8Array): number {
  const aesField = getExtraField(extraFields, AES_FIELD_ID);
  aesField.skipBytes(4); // version and vendor; AE-1 and AE-2 payloads are identical
  assertFieldEquals('AES strength', aesField.readUint8(), AES_256_STRENGTH);
  return aesField.readUint16();
}

function getExtraField(extraFields: Uint8Array, expectedId: number): LittleEndianReader {
  const reader = new LittleEndianReader(extraFields);
  while (reader.remainingBytes >= EXTRA_FIELD_HEADER_BYTES) {
    const fieldId = reader.readUint16();
    const data = reader.readBytes(reader.readUint16());
    if (fieldId === expectedId) return new LittleEndianReader(data);
  }
  throw new ZipError('ARCHIVE_CORRUPT', `extra field 0x${expectedId.toString(16)} is absent`);
}
