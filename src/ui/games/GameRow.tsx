import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getRowVerdicts } from '../../domain/diary/rowVerdicts';
import { findPlayerSide, type GameListItem } from '../../domain/game/gameListItem';
import { SIDES } from '../../domain/game/side';
import { getPlayerLabel } from '../../i18n/gameLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { VerdictBadge } from '../coaching/VerdictBadge';
import { VerdictTeaser } from '../coaching/VerdictTeaser';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { SPACING } from '../theme/tokens';
import { useIsCompactWindow } from '../useIsCompactWindow';
import { getControlSummaryLabel, getGameTitle } from './gameRowLabels';
import { GameThumbnail } from './GameThumbnail';
import { PlayerLine } from './PlayerLine';

export const ROW_THUMBNAIL_SIZE = 72;
const COMPACT_THUMBNAIL_SIZE = 56;
/** The width of `VerdictTeaser`, which contains no text and does not scale. */
const TEASER_WIDTH = 90;

interface GameRowProps extends Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  item: GameListItem;
  /** The player whom the list is about, if any. */
  playerKey: string | null;
  /** When false, the teaser replaces the verdicts. */
  isPro: boolean;
  onOpenGame: (gameId: string) => void;
}

export const GameRow = memo(function GameRow({
  item,
  playerKey,
  isPro,
  onOpenGame,
  ...accessibilityProps
}: GameRowProps) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const isCompact = useIsCompactWindow();
  const verdicts = getRowVerdicts(item.verdicts, findPlayerSide(item.names, playerKey));
  const visibleVerdicts = isPro ? verdicts : { row: null, white: null, black: null };
  const hasTeaser = !isPro && Object.values(verdicts).some((verdict) => verdict !== null);
  const details = [
    item.hasTimeOfDay && item.startEpochMs !== null ? formatDate(item.startEpochMs, 'time') : null,
    getControlSummaryLabel(t, item.control),
  ];
  const verdictLabels = [
    visibleVerdicts.row && t(`verdict.name.${visibleVerdicts.row}`),
    ...SIDES.map(
      (side) =>
        visibleVerdicts[side] &&
        t('diary.playerVerdict', {
          player: getPlayerLabel(t, item.names[side], side),
          verdict: t(`verdict.name.${visibleVerdicts[side]}`),
        }),
    ),
  ];
  return (
    <View>
      <Touchable
        aria-label={joinDetails([getGameTitle(t, item), ...details, ...verdictLabels])}
        onPress={() => onOpenGame(item.id)}
        style={styles.row}
        {...accessibilityProps}
      >
        <GameThumbnail
          thumbnail={item.thumbnail}
          size={isCompact ? COMPACT_THUMBNAIL_SIZE : ROW_THUMBNAIL_SIZE}
        />
        <View style={styles.content}>
          {SIDES.map((side) => (
            <PlayerLine key={side} item={item} side={side} verdict={visibleVerdicts[side]} />
          ))}
          <View style={styles.footer}>
            <AppText
              variant="caption"
              color="textMuted"
              style={hasTeaser ? styles.detailsBesideTeaser : styles.details}
            >
              {joinDetails(details)}
            </AppText>
            {visibleVerdicts.row && <VerdictBadge verdict={visibleVerdicts.row} />}
            {hasTeaser && <View style={styles.teaserSpace} />}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the row's button: screen readers cannot focus a nested button. */}
      {hasTeaser && (
        <View style={styles.teaser}>
          <VerdictTeaser />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  content: { flex: 1, gap: 3 },
  footer: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  // With flexShrink as well, Yoga would use a basis of 0 and never wrap the badge.
  details: { flexGrow: 1, maxWidth: '100%' },
  detailsBesideTeaser: { flex: 1 },
  teaserSpace: { width: TEASER_WIDTH },
  teaser: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 1,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
