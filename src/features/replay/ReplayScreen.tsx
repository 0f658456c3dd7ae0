import { Redirect, useLocalSearchParams } from 'expo-router';

import { parseWholeNumber } from '../../domain/input/parseWholeNumber';
import { useGameQuery } from '../../state/games/gameQueries';
import { GameQueryScreen } from '../../ui/review/GameQueryScreen';
import { ReplayPlayer } from './ReplayPlayer';

/** Plays from the start, or opens paused at the one-based `ply` parameter. */
export function ReplayScreen() {
  const { gameId, ply } = useLocalSearchParams<{ gameId: string; ply?: string }>();
  return (
    <GameQueryScreen query={useGameQuery(gameId)}>
      {(record) =>
        record.board === null ? (
          <Redirect href={{ pathname: '/games/[gameId]', params: { gameId } }} />
        ) : (
          <ReplayPlayer
            key={gameId}
            record={record}
            initialPly={ply ? parseWholeNumber(ply) : null}
          />
        )
      }
    </GameQueryScreen>
  );
}
