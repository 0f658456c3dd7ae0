import type * as z from 'zod';

import { BackupError } from './backup';

function formatPathSegment(key: PropertyKey): string {
  return typeof key === 'number' ? `[${key}]` : `.${String(key)}`;
}

/** Parses `value`, located at `basePath` in the file. The error names the first invalid field. */
export function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  basePath = '',
): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const segments = result.error.issues[0]?.path.map(formatPathSegment) ?? [];
  const path = [basePath, ...segments].join('').replace(/^\./, '');
  throw new BackupError('invalid', { path, cause: result.error });
}
