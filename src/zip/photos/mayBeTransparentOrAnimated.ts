import type { RangeReader } from '../io/readers';

const SIGNATURE_BYTES = 12;

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_ALPHA_FLAG = 0x04;
const PNG_CHUNK_HEADER_BYTES = 8;
const PNG_CHUNK_CRC_BYTES = 4;
const MAX_PNG_METADATA_CHUNKS = 64;

const HEIF_METADATA_BYTES = 16 * 1024;
/** The brands of an image sequence, and the type names of an auxiliary alpha image. */
const HEIF_MARKERS = ['msf1', 'avis', 'urn:mpeg:hevc:2015:auxid:1', 'auxiliary:alpha'];

/** True when a JPEG copy could lose part of the picture. Reads headers: an extension may be wrong. */
export async function mayBeTransparentOrAnimated(reader: RangeReader): Promise<boolean> {
  const signature = decodeLatin1(await reader.readBytes(0, SIGNATURE_BYTES));
  if (signature.startsWith(PNG_SIGNATURE)) return !(await isOpaqueStillPng(reader));
  if (signature.startsWith('ftyp', 4)) {
    const metadata = decodeLatin1(await reader.readBytes(0, HEIF_METADATA_BYTES));
    return HEIF_MARKERS.some((marker) => metadata.includes(marker));
  }
  return signature.startsWith('GIF8') || signature.startsWith('WEBP', 8);
}

async function isOpaqueStillPng(reader: RangeReader): Promise<boolean> {
  const [colorType = 0] = await reader.readBytes(PNG_COLOR_TYPE_OFFSET, 1);
  if ((colorType & PNG_COLOR_TYPE_ALPHA_FLAG) !== 0) return false;

  // The transparency (tRNS) and animation (acTL) chunks precede the image data (IDAT).
  let offset = PNG_SIGNATURE.length;
  for (let chunkIndex = 0; chunkIndex < MAX_PNG_METADATA_CHUNKS; chunkIndex += 1) {
    const header = await reader.readBytes(offset, PNG_CHUNK_HEADER_BYTES);
    if (header.length < PNG_CHUNK_HEADER_BYTES) return false;
    const chunkType = decodeLatin1(header.subarray(4));
    if (chunkType === 'IDAT') return true;
    if (chunkType === 'tRNS' || chunkType === 'acTL') return false;
    const dataBytes = new DataView(header.buffer, header.byteOffset).getUint32(0);
    offset += PNG_CHUNK_HEADER_BYTES + dataBytes + PNG_CHUNK_CRC_BYTES;
  }
  return false;
}

function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}
