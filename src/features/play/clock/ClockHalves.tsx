import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getActiveSide } from '../../../domain/clock/clockState';
import { getOpponent, mapSides } from '../../../domain/game/side';
import type { LiveGame } from '../../../domain/live-game/liveGame';
import type { ClockFace } from '../../../faces/clockFace';
import { ClockHalf } from '../../../faces/ClockHalf';
import { useActiveBudgets } from '../../../state/coaching/budgetQueries';
import { useLiveGameActions } from '../../../state/live-game/useLiveGame';
import { useSetting } from '../../../state/settings/useSettings';
import { TouchTarget } from '../../../ui/touch/TouchTarget';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getSeatSide } from '../getSeatSide';
import { getBoxStyle, type PlayLayout, SEATS } from '../layout/playLayout';
import { describeHalf, type DisplayContext } from './describeHalf';
import { useClockSpeech } from './useClockSpeech';
import { useDisplayTimestamp } from './useDisplayTimestamp';

/** A tick skips the stopped half unless it shows the opponent's time. */
const MemoizedClockHalf = memo(ClockHalf);

interface ClockHalvesProps {
  game: LiveGame;
  face: ClockFace;
  layout: PlayLayout;
}

/** Draws both clocks. It holds the only state that a tick changes. */
export function ClockHalves({ game, face, layout }: ClockHalvesProps) {
  const { t } = useTranslation();
  const { dispatchCommand } = useLiveGameActions();
  const { getValueText, announceTimes } = useClockSpeech();
  const isColorBlind = useSetting('colorBlind');
  const hasPaceHint = useSetting('paceHint');
  const budgets = useActiveBudgets();
  const context: DisplayContext = {
    t,
    game,
    nowMs: useDisplayTimestamp(game.clock),
    isBoardOpen: layout.board !== null,
    lowTimeSec: useSetting('lowTimeSec'),
    paceBudgets: hasPaceHint ? budgets : [],
  };
  const halves = mapSides((side) => describeHalf(context, side));
  useAnnouncement(halves[getActiveSide(game.clock)].hint);

  return SEATS.map((seat) => {
    const side = getSeatSide(game, seat);
    const half = halves[side];
    const { faceBox, insets, isRotated } = layout.seats[seat];
    const announceBothTimes = () => announceTimes([half, halves[getOpponent(side)]]);
    return (
      <TouchTarget
        key={seat}
        testID={`clock-${side}`}
        label={t(`play.clockLabel.${side}`)}
        aria-valuetext={getValueText(half)}
        onActivate={() => {
          dispatchCommand({ type: 'press', side });
          announceBothTimes();
        }}
        secondaryAction={{ label: t('play.readTimes'), onActivate: announceBothTimes }}
        style={getBoxStyle(faceBox, isRotated ? 180 : 0)}
      >
        <MemoizedClockHalf
          {...half}
          opponent={layout.halfLayout === 'portrait' ? half.opponent : undefined}
          face={face}
          width={faceBox.width}
          height={faceBox.height}
          insets={insets}
          layout={layout.halfLayout}
          isColorBlind={isColorBlind}
        />
      </TouchTarget>
    );
  });
}
