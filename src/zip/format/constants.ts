// Section numbers refer to PKWARE's APPNOTE.TXT.

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;

export const LOCAL_HEADER_FIXED_BYTES = 30;
export const CENTRAL_HEADER_FIXED_BYTES = 46;
export const END_RECORD_FIXED_BYTES = 22;

// General purpose flags (4.4.4)
export const FLAG_ENCRYPTED = 0x0001;
export const FLAG_DATA_DESCRIPTOR = 0x0008;
export const FLAG_UTF8 = 0x0800;

// Compression methods (4.4.5)
export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
/** The real method is in the AES extra field. */
export const METHOD_AES = 99;

// Extra fields (4.5)
export const EXTRA_FIELD_HEADER_BYTES = 4;
export const ZIP64_FIELD_ID = 0x0001;
export const TIMESTAMP_FIELD_ID = 0x5455;
export const AES_FIELD_ID = 0x9901;

/** In a size or offset field: the value is in the ZIP64 extra field. */
export const ZIP64_SENTINEL = 0xffffffff;

export const AES_256_STRENGTH = 3;
/** Salt (16), password verifier (2) and authentication code (10). */
export const AES_PAYLOAD_OVERHEAD_BYTES = 28;
