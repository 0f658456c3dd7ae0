import type { Verdict } from '../coaching/verdict';
import type { BySide, Side } from '../game/side';

/** The badges of a list row: one for the `row` as a whole, or one beside each player's name. */
type RowVerdicts = Record<Side | 'row', Verdict | null>;

/**
 * A list about one player shows the verdict of `playerSide`. Any other list shows who was in time
 * trouble, or a single clean badge when nobody was.
 */
export function getRowVerdicts(
  verdicts: BySide<Verdict | null>,
  playerSide: Side | null,
): RowVerdicts {
  if (playerSide !== null) {
    return { row: verdicts[playerSide], white: null, black: null };
  }
  const white = verdicts.white === 'clean' ? null : verdicts.white;
  const black = verdicts.black === 'clean' ? null : verdicts.black;
  const hasTimeTrouble = white !== null || black !== null;
  return { row: hasTimeTrouble ? null : (verdicts.white ?? verdicts.black), white, black };
}
