import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { formatRemainingTime } from '../../domain/clock/clockDisplay';
import { getVerdictEvidence } from '../../domain/coaching/verdict';
import type { Game } from '../../domain/game/game';
import type { Side } from '../../domain/game/side';
import { getFinalClockMs } from '../../domain/game/timeline';
import { DEFAULT_BOARD_COLORS } from '../../graphics/boardColors';
import { describeEvidence } from '../../reports/coachingDescriptions';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { PieceImage } from '../../ui/board/PieceImage';
import { usePlayerLabels, useTextContext } from '../../ui/charts/useGameText';
import { VerdictBadge } from '../../ui/coaching/VerdictBadge';
import { VerdictTeaser } from '../../ui/coaching/VerdictTeaser';
import { AppText } from '../../ui/primitives/AppText';
import { Icon } from '../../ui/primitives/Icon';
import { Touchable } from '../../ui/primitives/Touchable';
import { SPACING } from '../../ui/theme/tokens';
import { Tile, TileRow } from './TileRow';

interface PlayerRowProps {
  game: Game;
  side: Side;
  onEditName: () => void;
}

export function PlayerRow({ game, side, onEditName }: PlayerRowProps) {
  const context = useTextContext();
  const { t, formatters } = context;
  const name = usePlayerLabels(game)[side];
  const isPro = useIsPro();
  const evidence = getVerdictEvidence(game, side);
  const visibleEvidence = isPro ? evidence : null;
  const verdictName = visibleEvidence && t(`verdict.name.${visibleEvidence.verdict}`);
  const subtitle = visibleEvidence
    ? describeEvidence(context, visibleEvidence)
    : t('result.timeLeft', { time: formatRemainingTime(getFinalClockMs(game, side) ?? 0) });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('result.editName', { name })}
        aria-valuetext={formatters.joinDetails([verdictName, subtitle])}
        onPress={onEditName}
        style={styles.button}
      >
        <TileRow
          tile={
            <Tile color={DEFAULT_BOARD_COLORS.lightSquare}>
              <PieceImage type="k" color={side === 'white' ? 'w' : 'b'} size={34} />
            </Tile>
          }
          subtitle={subtitle}
        >
          <View style={styles.titleLine}>
            <View style={styles.editableName}>
              <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <Icon icon={Pencil} size={14} color="textMuted" />
            </View>
            {visibleEvidence && <VerdictBadge verdict={visibleEvidence.verdict} />}
          </View>
        </TileRow>
      </Touchable>
      {evidence !== null && !isPro && <VerdictTeaser />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  editableName: {
    flexGrow: 1,
    flexBasis: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
