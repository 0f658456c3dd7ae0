import { buildFileName } from './buildFileName';

it.each([
  ['Ana vs Ben 2027-01-09', 'Ana-vs-Ben-2027-01-09.html'],
  ['../../Documents/SQLite/diary.db', 'Documents-SQLite-diary-db.html'],
  ['</script><b>"x', 'script-b-x.html'],
  ['100% #1? a\\b:c*d|e', '100-1-a-b-c-d-e.html'],
  ['line\nbreak\u0000\u202Eexe', 'line-break-exe.html'],
  ['Jose\u0301 Карпов 丁立人 आनंद', 'Jos\u00E9-Карпов-丁立人-आनंद.html'],
  ['', 'chess.html'],
  ['.. ♟️', 'chess.html'],
])('converts %j to %j', (baseName, expectedName) => {
  expect(buildFileName(baseName, 'html')).toBe(expectedName);
});

it('truncates a long name to 60 whole code points', () => {
  expect(buildFileName('𠮷'.repeat(200), 'pgn')).toBe(`${'𠮷'.repeat(60)}.pgn`);
});
