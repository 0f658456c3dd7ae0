import * as z from 'zod';

/** An RFC 3339 instant with any offset, and with `T` or a space. The output is in stored form: UTC. */
export const instantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());
