import { useWindowDimensions, View } from 'react-native';

import type { LiveGame } from '../../domain/live-game/liveGame';
import type { Box } from '../../faces/shared/layout/box';
import type { BoardColors } from '../../graphics/boardColors';
import { ControlledBoard } from '../../ui/board/ControlledBoard';
import type { BoardInput } from '../../ui/board/useBoardInput';
import { RADIUS } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getBoxStyle } from './layout/playLayout';
import { getBoardOrientation } from './usePlayBoardInput';

interface PlayBoardProps {
  game: LiveGame;
  box: Box;
  isLandscape: boolean;
  colors: BoardColors;
  input: BoardInput;
}

export function PlayBoard({ game, box, isLandscape, colors, input }: PlayBoardProps) {
  const isFullWidth = useWindowDimensions().width - box.width < 1;
  const lastMove = game.moves.at(-1);
  useAnnouncement(lastMove?.san);
  return (
    <View style={getBoxStyle(box, isLandscape ? 90 : 0)}>
      <ControlledBoard
        {...getBoardOrientation(game)}
        input={input}
        lastMove={lastMove}
        size={box.width}
        colors={colors}
        borderRadius={isFullWidth ? 0 : RADIUS.badge}
      />
    </View>
  );
}
