// The thread behind createNodeNativeZip. It is JavaScript because Node loads it untranspiled.
// Like iOS it writes level 0 as method 0; like Android it writes 32-bit sizes and AE-2.
const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath } = require('node:url');
const { parentPort } = require('node:worker_threads');
const zlib = require('node:zlib');

const CHUNK_BYTES = 1024 * 1024;
const DEFLATE_WINDOW_BYTES = 32 * 1024;
const AES_BLOCK_BYTES = 16;
const readBuffer = Buffer.allocUnsafeSlow(CHUNK_BYTES);

parentPort.on('message', (job) => {
  try {
    withFile(fileURLToPath(job.outputUri), 'wx', (descriptor) => writeArchive(descriptor, job));
    parentPort.postMessage(null);
  } catch ({ code, message }) {
    parentPort.postMessage({ code, message });
  }
});

function withFile(filePath, flags, task) {
  const descriptor = fs.openSync(filePath, flags);
  try {
    return task(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

function writeArchive(output, { sourceUris, deflateLevel, password, cancelFlag }) {
  let offset = 0;
  const appendBytes = (bytes) => {
    offset += fs.writeSync(output, bytes, 0, bytes.length, offset);
  };
  const method = deflateLevel === 0 ? 0 : 8;
  // The AES extra field: id, size, AE-2, "AE", AES-256 and the real method.
  const extraField = Buffer.from(
    password === null ? [] : [0x01, 0x99, 7, 0, 2, 0, 0x41, 0x45, 3, method, 0],
  );

  const centralHeaders = sourceUris.map((sourceUri) => {
    if (Atomics.load(cancelFlag, 0) === 1) throw new Error('job was cancelled');
    const sourcePath = fileURLToPath(sourceUri);
    const name = Buffer.from(path.basename(sourcePath));
    const headerOffset = offset;
    const payloadOffset = (offset += 30 + name.length + extraField.length);
    const cipher = password === null ? null : startEncryption(password, appendBytes);
    const { crc32, originalBytes } = withFile(sourcePath, 'r', (source) =>
      compressFile(source, deflateLevel, cipher?.appendBytes ?? appendBytes),
    );
    cipher?.finish();

    const localHeader = Buffer.concat([Buffer.alloc(30), name, extraField]);
    localHeader.writeUInt32LE(0x04034b50, 0);
    localHeader.writeUInt16LE(cipher ? 51 : 20, 4); // version needed
    localHeader.writeUInt16LE(cipher ? 0x801 : 0x800, 6); // flags: UTF-8, encrypted
    localHeader.writeUInt16LE(cipher ? 99 : method, 8);
    localHeader.writeUInt32LE(cipher ? 0 : crc32, 14);
    localHeader.writeUInt32LE(offset - payloadOffset, 18);
    localHeader.writeUInt32LE(originalBytes, 22);
    localHeader.writeUInt16LE(name.length, 26);
    localHeader.writeUInt16LE(extraField.length, 28);
    fs.writeSync(output, localHeader, 0, localHeader.length, headerOffset);

    const centralHeader = Buffer.concat([Buffer.alloc(46), name, extraField]);
    centralHeader.writeUInt32LE(0x02014b50, 0);
    localHeader.copy(centralHeader, 6, 4, 30); // the fields that both headers hold
    centralHeader.writeUInt32LE(headerOffset, 42);
    return centralHeader;
  });

  const centralDirectory = Buffer.concat(centralHeaders);
  const endRecord = Buffer.alloc(22);
  endRecord.writeUInt32LE(0x06054b50, 0);
  endRecord.writeUInt16LE(sourceUris.length, 8);
  endRecord.writeUInt16LE(sourceUris.length, 10);
  endRecord.writeUInt32LE(centralDirectory.length, 12);
  endRecord.writeUInt32LE(offset, 16);
  appendBytes(Buffer.concat([centralDirectory, endRecord]));
}

/** Chunks form one deflate stream: each ends on a byte boundary and may refer to the one before. */
function compressFile(source, level, appendBytes) {
  const { Z_FINISH, Z_SYNC_FLUSH } = zlib.constants;
  let crc32 = 0;
  let originalBytes = 0;
  let dictionary;
  for (;;) {
    const chunk = readBuffer.subarray(0, fs.readSync(source, readBuffer, 0, CHUNK_BYTES, null));
    const isLastChunk = chunk.length < CHUNK_BYTES;
    const finishFlush = isLastChunk ? Z_FINISH : Z_SYNC_FLUSH;
    if (chunk.length > 0) crc32 = zlib.crc32(chunk, crc32);
    originalBytes += chunk.length;
    appendBytes(
      level === 0 ? chunk : zlib.deflateRawSync(chunk, { level, dictionary, finishFlush }),
    );
    if (isLastChunk) return { crc32, originalBytes };
    if (level > 0) dictionary = Buffer.from(chunk.subarray(-DEFLATE_WINDOW_BYTES));
  }
}

/** WinZip AES-256. Its counter is little-endian, so the key stream is made in ECB mode. */
function startEncryption(password, appendBytes) {
  const salt = crypto.randomBytes(16);
  const keys = crypto.pbkdf2Sync(password, salt, 1000, 66, 'sha1');
  const blockCipher = crypto.createCipheriv('aes-256-ecb', keys.subarray(0, 32), null);
  const hmac = crypto.createHmac('sha1', keys.subarray(32, 64));
  let encryptedBytes = 0;
  appendBytes(Buffer.concat([salt, keys.subarray(64)]));
  return {
    appendBytes(plaintext) {
      const start = encryptedBytes % AES_BLOCK_BYTES;
      const firstCounter = Math.floor(encryptedBytes / AES_BLOCK_BYTES) + 1;
      const blockCount = Math.ceil((start + plaintext.length) / AES_BLOCK_BYTES);
      const wordCount = blockCount * 4;
      const words = new Int32Array(wordCount);
      for (let index = 0; index < blockCount; index += 1) words[index * 4] = firstCounter + index;
      const keyStream = new Int32Array(new Uint8Array(blockCipher.update(words)).buffer);

      const ciphertext = new Uint8Array(words.buffer, start, plaintext.length);
      ciphertext.set(plaintext);
      for (let index = 0; index < wordCount; index += 1) words[index] ^= keyStream[index];
      encryptedBytes += plaintext.length;
      hmac.update(ciphertext);
      appendBytes(ciphertext);
    },
    finish: () => appendBytes(hmac.digest().subarray(0, 10)),
  };
}
