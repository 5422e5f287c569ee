import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

export function readArchiveBytes(archive) {
  return readFileSync(fileURLToPath(archive.uri));
}

export function readZip(archive, password) {
  return readZipBytes(readArchiveBytes(archive), password);
}

/** Reads an archive with zip.js, which checks each CRC or authentication code. */
export async function readZipBytes(archiveBytes, password) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(archiveBytes)), {
    useWebWorkers: false,
    checkSignature: true,
    password,
  });
  const entries = await reader.getEntries();
  const files = [];
  for (const entry of entries) {
    const bytes = entry.directory ? [] : await entry.getData(new Uint8ArrayWriter());
    files.push([Buffer.from(entry.rawFilename).toString(), Buffer.from(bytes).toString('latin1')]);
  }
  return {
    entries,
    files: Object.fromEntries(files),
    comment: Buffer.from(reader.comment).toString(),
  };
}

/** Returns the extracted content by path, in the form that `createEngineHarness` takes. */
export async function extractFiles(archive, password) {
  return (await readZip(archive, password)).files;
}

/** Follows the local headers from the first byte, as an extractor that reads a pipe does. */
export function readLocalHeaders(archive) {
  const bytes = readArchiveBytes(archive);
  const headers = [];
  let offset = 0;
  while (bytes.readUInt32LE(offset) === 0x04034b50) {
    const nameEnd = offset + 30 + bytes.readUInt16LE(offset + 26);
    headers.push({
      name: bytes.toString('utf8', offset + 30, nameEnd),
      flags: bytes.readUInt16LE(offset + 6),
    });
    offset = nameEnd + bytes.readUInt16LE(offset + 28) + bytes.readUInt32LE(offset + 18);
  }
  if (bytes.readUInt32LE(offset) !== 0x02014b50) throw new Error(`stray bytes at offset ${offset}`);
  return headers;
}
