import { detect } from 'chardet';

/** chardet would take several seconds on a 10 MB file. */
const SAMPLE_SIZE_BYTES = 16 * 1024;
const MAX_LINE_SIZE_BYTES = 256;
const LINE_FEED = 0x0a;

/**
 * Returns the first lines that are not plain ASCII, which in UTF-16 is every line. English tags and
 * moves would outweigh a few Cyrillic or Polish names.
 */
function selectSample(bytes: Uint8Array): Uint8Array {
  const sample: number[] = [];
  let lineStart = 0;
  let isPlainAscii = true;
  for (let lineEnd = 1; lineEnd <= bytes.length; lineEnd += 1) {
    const byte = bytes[lineEnd - 1] ?? 0;
    if (byte === 0 || byte > 0x7f) isPlainAscii = false;
    if (
      byte === LINE_FEED ||
      lineEnd - lineStart === MAX_LINE_SIZE_BYTES ||
      lineEnd === bytes.length
    ) {
      if (!isPlainAscii) sample.push(...bytes.subarray(lineStart, lineEnd));
      if (sample.length >= SAMPLE_SIZE_BYTES) break;
      lineStart = lineEnd;
      isPlainAscii = true;
    }
  }
  return Uint8Array.from(sample);
}

/** Throws a `RangeError` for an encoding that `TextDecoder` does not support. */
export function decodePgn(bytes: Uint8Array): string {
  return new TextDecoder(detect(selectSample(bytes)) ?? undefined).decode(bytes);
}
