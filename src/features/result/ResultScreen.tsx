import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useLiveGame } from '../../state/live-game/useLiveGame';
import { FinishedGameView } from './FinishedGameView';

export function ResultScreen() {
  // A rematch replaces the live game while this screen is still visible, so it keeps the first one.
  const [finishedGame] = useState(useLiveGame());
  return finishedGame?.outcome ? (
    <FinishedGameView finishedGame={finishedGame} />
  ) : (
    <Redirect href="/" />
  );
}
