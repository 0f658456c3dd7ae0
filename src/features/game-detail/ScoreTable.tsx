import { StyleSheet, View } from 'react-native';

import type { GameResult } from '../../domain/game/game';
import { type BySide, SIDES } from '../../domain/game/side';
import type { SideVerdict } from '../../reports/game/gameReportData';
import { PlayerLine } from '../../ui/games/PlayerLine';
import { SPACING } from '../../ui/theme/tokens';

interface ScoreTableProps {
  /** The name for screen readers, such as `Ana 0–1 Ben`. */
  label: string;
  names: BySide<string>;
  result: GameResult;
  verdicts: readonly SideVerdict[];
}

/** A heading with one line for each player, for names that do not fit a one-line title. */
export function ScoreTable({ label, names, result, verdicts }: ScoreTableProps) {
  return (
    <View accessible role="heading" aria-label={label} style={styles.table}>
      {SIDES.map((side) => (
        <PlayerLine
          key={side}
          item={{ names, result }}
          side={side}
          verdict={verdicts.find((sideVerdict) => sideVerdict.side === side)?.verdict ?? null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs },
});
