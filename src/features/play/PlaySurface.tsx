import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LiveGame } from '../../domain/live-game/liveGame';
import type { ClockFace } from '../../faces/clockFace';
import { useSetting } from '../../state/settings/useSettings';
import { TouchSurface } from '../../ui/touch/TouchSurface';
import { ClockHalves } from './clock/ClockHalves';
import { ControlBar } from './controls/ControlBar';
import { usePlayControls } from './controls/usePlayControls';
import { computePlayLayout } from './layout/computePlayLayout';
import { SeatNotices } from './notices/SeatNotices';
import { usePlayNotices } from './notices/usePlayNotices';
import { PlayBoard } from './PlayBoard';
import { usePlayBoardInput } from './usePlayBoardInput';
import type { PlayNavigation } from './usePlayNavigation';
import { usePlayTouches } from './usePlayTouches';

interface PlaySurfaceProps {
  game: LiveGame;
  face: ClockFace;
  navigation: PlayNavigation;
}

/** The clocks, the board and the controls, as one responder that fills the window. */
export function PlaySurface({ game, face, navigation }: PlaySurfaceProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isBoardOpen = useSetting('isBoardOpen');
  const notices = usePlayNotices(game, isBoardOpen);
  const noticeCount = notices.length;
  const layout = useMemo(
    () => computePlayLayout({ width, height, insets, isBoardOpen, noticeCount }),
    [width, height, insets, isBoardOpen, noticeCount],
  );
  const controls = usePlayControls(game, layout, navigation);
  const boardInput = usePlayBoardInput(game, isBoardOpen);
  const { startTouch, pressedBox } = usePlayTouches({
    game,
    layout,
    controls,
    notices,
    boardInput,
  });

  return (
    <TouchSurface
      onTouchStart={startTouch}
      style={[styles.surface, { backgroundColor: face.backgroundColor }]}
    >
      <ClockHalves game={game} face={face} layout={layout} />
      <SeatNotices layout={layout} notices={notices} pressedBox={pressedBox} />
      <ControlBar face={face} layout={layout} controls={controls} pressedBox={pressedBox} />
      {layout.board && (
        <PlayBoard
          game={game}
          box={layout.board}
          isLandscape={layout.isLandscape}
          colors={face.boardColors}
          input={boardInput}
        />
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
