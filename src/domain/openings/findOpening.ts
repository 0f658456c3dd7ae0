import { getPositionKey } from '../game/fen';

export interface Opening {
  eco: string;
  /** Such as `Italian Game`. Opening names are always English. */
  family: string;
  /** Such as `Giuoco Pianissimo`; empty for the family's own position. */
  variation: string;
  /** The first four FEN fields of the named position. */
  positionKey: string;
}

type OpeningTable = Partial<Record<string, [eco: string, family: string, variation: string]>>;

/** The `require` call defers evaluation of the table until the first lookup. */
function loadOpeningTable(): OpeningTable {
  return require('./openings.generated.json') as OpeningTable;
}

/** Returns the last named position among `fens`, so transpositions get the same name. */
export function findOpening(fens: readonly string[]): Opening | null {
  const table = loadOpeningTable();
  for (const fen of [...fens].reverse()) {
    const positionKey = getPositionKey(fen);
    const entry = table[positionKey];
    if (entry) {
      const [eco, family, variation] = entry;
      return { eco, family, variation, positionKey };
    }
  }
  return null;
}
