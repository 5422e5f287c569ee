const encoder = new TextEncoder();
// U+FEFF at the start of a file name is part of the name.
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export function encodeUtf8(text: string): Uint8Array {
  return encoder.encode(text);
}

/** Expo implements `TextDecoder` in JavaScript, so a build compares names without decoding them. */
export function decodeUtf8(bytes: Uint8Array): string {
  return decoder.decode(bytes);
}
