import { BackupError, type ReportProgress } from './backup';

// In UTF-8, these bytes never occur inside a multibyte character.
const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/** A game is inside the root object and the `games` array. */
const ELEMENT_DEPTH = 2;
const CHUNK_SIZE_BYTES = 128 * 1024;

export type ByteRange = [start: number, end: number];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new BackupError('malformed', { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError('malformed', { cause });
  }
}

/** Finds the objects and arrays at `ELEMENT_DEPTH`. It matches brackets and checks no syntax. */
async function findElementRanges(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<ByteRange[]> {
  const ranges: ByteRange[] = [];
  let index = 0;
  let depth = 0;
  let elementStart = 0;
  let isInString = false;
  while (index < bytes.length) {
    const chunkEnd = Math.min(index + CHUNK_SIZE_BYTES, bytes.length);
    for (; index < chunkEnd; index += 1) {
      const byte = bytes[index];
      if (byte === QUOTE) {
        isInString = !isInString;
      } else if (isInString) {
        if (byte === BACKSLASH) index += 1;
      } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
        if (depth === ELEMENT_DEPTH) elementStart = index;
        depth += 1;
      } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
        depth -= 1;
        if (depth === ELEMENT_DEPTH) ranges.push([elementStart, index + 1]);
      }
    }
    await reportProgress(chunkEnd / bytes.length);
  }
  if (depth > 0) {
    throw new BackupError('truncated');
  }
  return ranges;
}

/**
 * Parses the top two levels of a JSON document and puts a `ByteRange` in place of each object or
 * array below them. One `JSON.parse` of a large backup would block the JS thread for seconds and
 * need the whole file as one string.
 */
export async function parseJsonOutline(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<unknown> {
  const parts: string[] = [];
  let previousEnd = 0;
  for (const [start, end] of await findElementRanges(bytes, reportProgress)) {
    parts.push(decodeText(bytes.subarray(previousEnd, start)), `[${start},${end}]`);
    previousEnd = end;
  }
  parts.push(decodeText(bytes.subarray(previousEnd)));
  return parseJson(parts.join(''));
}

export function parseJsonRange(bytes: Uint8Array, [start, end]: ByteRange): unknown {
  return parseJson(decodeText(bytes.subarray(start, end)));
}
