import { createCipheriv } from 'node:crypto';

// File content is a string with one character for each byte, which Jest compares quickly.

/** Returns repeatable content that deflate cannot shrink. */
export function createRandomContent(sizeBytes, seed = 0) {
  const key = Buffer.alloc(16);
  key.writeUInt32LE(seed);
  const cipher = createCipheriv('aes-128-ctr', key, Buffer.alloc(16));
  return cipher.update(Buffer.alloc(sizeBytes)).toString('latin1');
}

/** Returns repeatable content that deflates to a little over half its size. */
export function createTextContent(sizeBytes, seed = 0) {
  const bytes = Buffer.from(createRandomContent(Math.ceil(sizeBytes / 2), seed), 'latin1');
  return bytes.toString('hex').slice(0, sizeBytes);
}

/** Returns files named "1.txt", "2.txt", ... */
export function createNumberedFiles(fileCount, createContent, extension = 'txt') {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [
      `${index + 1}.${extension}`,
      createContent(index),
    ]),
  );
}
