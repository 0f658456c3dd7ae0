import { buildPgnRounds, buildPgnText } from '../../../test/builders/buildPgn';
import { decodePgn } from './decodePgn';

const TEXT = buildPgnText(undefined, { White: 'Müller, Jörg' });

it.each(['utf8', 'latin1'])('decodes %s', (encoding) => {
  expect(decodePgn(Buffer.from(TEXT, encoding))).toBe(TEXT);
});

it.each(['utf8', 'utf16le'])('decodes %s with a byte order mark', (encoding) => {
  expect(decodePgn(Buffer.from(`\ufeff${TEXT}`, encoding))).toBe(TEXT);
});

it.each(['utf8', 'latin1'])('decodes %s that starts after 100 KB of ASCII', (encoding) => {
  const bytes = Buffer.from(buildPgnRounds(1_000) + TEXT, encoding);

  expect(decodePgn(bytes).slice(-TEXT.length)).toBe(TEXT);
});
