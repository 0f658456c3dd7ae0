import { detect } from 'chardet';

/** chardet would take several seconds on a 10 MB file. */
const SAMPLE_SIZE_BYTES = 16 * 1024;
const SAMPLE_ALIGNMENT_BYTES = 1024;

/** Returns the bytes around the first non-ASCII byte: ASCII says nothing about the encoding. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const byteIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const startIndex = byteIndex - (byteIndex % SAMPLE_ALIGNMENT_BYTES);
  return bytes.subarray(startIndex, startIndex + SAMPLE_SIZE_BYTES);
}

/** Throws a `RangeError` for an encoding that `TextDecoder` does not support. */
export function decodePgn(bytes: Uint8Array): string {
  return new TextDecoder(detect(selectSample(bytes)) ?? undefined).decode(bytes);
}
