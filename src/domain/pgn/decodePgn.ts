import { detect } from 'chardet';

/** chardet would take several seconds on a 10 MB file. */
const SAMPLE_SIZE_BYTES = 8 * 1024;
/** The most that is taken from a line on each side of a non-ASCII byte. */
const MAX_CONTEXT_BYTES = 128;
const LINE_FEED = 0x0a;

/**
 * Returns the first lines that are not plain ASCII, which in UTF-16 is every line. English tags and
 * moves would outweigh a few Cyrillic or Polish names.
 */
function selectSample(bytes: Uint8Array): Uint8Array {
  const sample: number[] = [];
  let unreadBytes = bytes;
  while (sample.length < SAMPLE_SIZE_BYTES) {
    const byteIndex = unreadBytes.findIndex((byte) => byte === 0 || byte > 0x7f);
    if (byteIndex === -1) {
      // chardet is certain of UTF-8 only after four multibyte characters.
      return Uint8Array.from([...sample, ...sample, ...sample, ...sample]);
    }
    const lineStart = unreadBytes.lastIndexOf(LINE_FEED, byteIndex) + 1;
    const lineEnd = unreadBytes.indexOf(LINE_FEED, byteIndex) + 1 || unreadBytes.length;
    const startIndex = Math.max(lineStart, byteIndex - MAX_CONTEXT_BYTES);
    const endIndex = Math.min(lineEnd, byteIndex + MAX_CONTEXT_BYTES);
    sample.push(...unreadBytes.subarray(startIndex, endIndex));
    unreadBytes = unreadBytes.subarray(endIndex);
  }
  return Uint8Array.from(sample);
}

/** Throws a `RangeError` for an encoding that `TextDecoder` does not support. */
export function decodePgn(bytes: Uint8Array): string {
  return new TextDecoder(detect(selectSample(bytes)) ?? undefined).decode(bytes);
}
