import type { FileFormat } from '../services/files';

const FALLBACK_BASE_NAME = 'chess';

/** At most 4 UTF-8 bytes each, which leaves room for the extension within the 255-byte limit. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns a name that is valid on every file system and in a URI path, for any `baseName`. */
export function buildFileName(baseName: string, format: FileFormat): string {
  const words = baseName.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const truncatedName = Array.from(words.join('-')).slice(0, MAX_CODE_POINT_COUNT).join('');
  return `${truncatedName.replace(/-$/, '') || FALLBACK_BASE_NAME}.${format}`;
}
