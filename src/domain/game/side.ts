export type Side = 'white' | 'black';
export type BySide<Value> = Record<Side, Value>;

export const SIDES = ['white', 'black'] as const;

export function getOpponent(side: Side): Side {
  return side === 'white' ? 'black' : 'white';
}

export function mapSides<Value>(getValue: (side: Side) => Value): BySide<Value> {
  return { white: getValue('white'), black: getValue('black') };
}

/** Returns the side that plays the zero-based `plyIndex`. */
export function getPlySide(plyIndex: number): Side {
  return plyIndex % 2 === 0 ? 'white' : 'black';
}

/** Returns the one-based move number that contains the zero-based `plyIndex`. */
export function getMoveNumber(plyIndex: number): number {
  return Math.floor(plyIndex / 2) + 1;
}
