import { useLocalSearchParams } from 'expo-router';

import { useGameQuery } from '../../state/games/gameQueries';
import { GameQueryScreen } from '../../ui/review/GameQueryScreen';
import { GameDetail } from './GameDetail';

export function GameDetailScreen() {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  return (
    <GameQueryScreen query={useGameQuery(gameId)}>
      {(record) => <GameDetail key={gameId} record={record} />}
    </GameQueryScreen>
  );
}
