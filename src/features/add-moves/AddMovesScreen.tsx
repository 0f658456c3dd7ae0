import { useLocalSearchParams } from 'expo-router';

import { useGameQuery } from '../../state/games/gameQueries';
import { GameQueryScreen } from '../../ui/review/GameQueryScreen';
import { MoveEditor } from './MoveEditor';

export function AddMovesScreen() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return (
    <GameQueryScreen query={useGameQuery(gameId)}>
      {({ game }) => <MoveEditor key={gameId} savedGame={game} />}
    </GameQueryScreen>
  );
}
