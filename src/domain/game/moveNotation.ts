import type { Side } from './side';

/** Formats a move as `14. Be3` or `14… Nf4`. */
export function formatNumberedMove(side: Side, moveNumber: number, san: string): string {
  return `${moveNumber}${side === 'white' ? '.' : '…'} ${san}`;
}
