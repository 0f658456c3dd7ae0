import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { GameRecord } from '../../domain/game/gameRecord';
import type { BySide } from '../../domain/game/side';
import { sampleClockCurves } from '../../graphics/clockCurvesSvg';
import { isolateText } from '../../i18n/bidi';
import { getControlLabel } from '../../i18n/gameLabels';
import type { SideVerdict } from '../../reports/game/gameReportData';
import {
  describeEvent,
  describeOpening,
  describeScore,
  describeTermination,
} from '../../reports/gameDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { VerdictBadge } from '../../ui/coaching/VerdictBadge';
import { VerdictTeaser } from '../../ui/coaching/VerdictTeaser';
import { GameThumbnail } from '../../ui/games/GameThumbnail';
import { AppText } from '../../ui/primitives/AppText';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { SPACING } from '../../ui/theme/tokens';
import { ScoreTable } from './ScoreTable';

/** An estimate of the window width that each character of a one-line title needs. */
const WINDOW_WIDTH_PER_CHARACTER = 20;
/** The texts move below the thumbnail when large text leaves them less than this scaled width. */
const MIN_TEXT_WIDTH = 150;
const MAX_THUMBNAIL_SIZE = 144;
const THUMBNAIL_WIDTH_RATIO = 0.29;

interface GameHeaderProps {
  record: GameRecord;
  names: BySide<string>;
  verdicts: readonly SideVerdict[];
  hasLockedVerdict: boolean;
}

export function GameHeader({ record, names, verdicts, hasLockedVerdict }: GameHeaderProps) {
  const { game, board } = record;
  const context = useTextContext();
  const { t, formatters } = context;
  const { width, fontScale } = useWindowDimensions();
  const thumbnailSize = Math.min(Math.round(width * THUMBNAIL_WIDTH_RATIO), MAX_THUMBNAIL_SIZE);
  const thumbnail = board
    ? { fen: board.finalFen, lastMoveUci: board.lastMoveUci }
    : { clockCurves: sampleClockCurves(game) };
  const title = [names.white, describeScore(game.result), names.black]
    .map((text) => isolateText(text, 'ltr'))
    .join(' ');
  const isTitleInline = title.length * fontScale * WINDOW_WIDTH_PER_CHARACTER <= width;
  const details = [
    formatters.joinDetails([
      describeTermination(context, game),
      getControlLabel(t, game.controlSnapshot),
    ]),
    board?.opening && describeOpening(board.opening),
    game.importedTags && describeEvent(context, game.importedTags),
  ].filter((detail) => detail);

  return (
    <>
      {!isTitleInline && (
        <ScoreTable label={title} names={names} result={game.result} verdicts={verdicts} />
      )}
      <View style={styles.header}>
        <GameThumbnail thumbnail={thumbnail} size={thumbnailSize} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {isTitleInline && (
            <LeftToRight style={styles.title}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            </LeftToRight>
          )}
          {details.map((detail) => (
            <AppText
              key={detail}
              variant="caption"
              color="textMuted"
              numberOfLines={Math.ceil(3 * fontScale)}
            >
              {detail}
            </AppText>
          ))}
          {/* The badges follow the order of the names. Screen readers get the verdict card. */}
          {isTitleInline && verdicts.length > 0 && (
            <LeftToRight aria-hidden style={styles.badges}>
              {verdicts.map(({ side, verdict }) => (
                <VerdictBadge key={side} verdict={verdict} />
              ))}
            </LeftToRight>
          )}
          {hasLockedVerdict && <VerdictTeaser />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.lg },
  texts: { flexGrow: 1, maxWidth: '100%', alignSelf: 'center' },
  title: { maxWidth: '100%', alignSelf: 'flex-start', marginBottom: SPACING.xs },
  badges: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
