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

it('decodes UTF-16 without a byte order mark', () => {
  expect(decodePgn(Buffer.from(TEXT, 'utf16le'))).toBe(TEXT);
});

it('decodes plain ASCII', () => {
  expect(decodePgn(Buffer.from(buildPgnText()))).toBe(buildPgnText());
});

it('decodes UTF-8 at the end of one long line', () => {
  const text = (buildPgnRounds(1_000) + TEXT).replaceAll('\n', ' ');

  expect(decodePgn(Buffer.from(text))).toBe(text);
});

function encodeSingleByteText(text, encoding) {
  const allBytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const characters = new TextDecoder(encoding).decode(allBytes);
  return Uint8Array.from(text, (character) => characters.indexOf(character));
}

it.each([
  ['windows-1251', 'Иванов, Сергей', 'Петров, Алексей'],
  ['windows-1250', 'Wiśniewski, Łukasz', 'Zieliński, Rafał'],
])('decodes %s in which only the names are not ASCII', (encoding, White, Black) => {
  const text = buildPgnText(undefined, { White, Black }) + buildPgnRounds(10);

  expect(decodePgn(encodeSingleByteText(text, encoding))).toBe(text);
});

it('decodes UTF-8 whose only non-ASCII line also resembles Latin-1 text', () => {
  const text = buildPgnText(undefined, { White: 'Schäfer, Jürgen' });

  expect(decodePgn(Buffer.from(text))).toBe(text);
});
