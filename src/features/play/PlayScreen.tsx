import { useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import type { LiveGame } from '../../domain/live-game/liveGame';
import { useActiveFace } from '../../state/faces/useActiveFace';
import { useLiveGame } from '../../state/live-game/useLiveGame';
import { ThemeProvider } from '../../ui/theme/theme';
import { PlayScreenOptions } from './PlayScreenOptions';
import { PlaySurface } from './PlaySurface';
import { PlaySheet } from './sheets/PlaySheet';
import { usePlayNavigation } from './usePlayNavigation';

function GameView({ game }: { game: LiveGame }) {
  // The face is fixed for the game, so an expiring subscription cannot restyle it.
  const [face] = useState(useActiveFace());
  const navigation = usePlayNavigation(game);
  return (
    <ThemeProvider scheme={face.statusBarStyle === 'light' ? 'dark' : 'light'}>
      <PlayScreenOptions isClockRunning={game.clock.status === 'running'} />
      <StatusBar style={face.statusBarStyle} />
      <PlaySurface game={game} face={face} navigation={navigation} />
      <PlaySheet game={game} navigation={navigation} />
    </ThemeProvider>
  );
}

export function PlayScreen() {
  const router = useRouter();
  const game = useLiveGame();
  const hasGame = game !== null;
  useEffect(() => {
    if (!hasGame) {
      router.dismissTo('/');
    }
  }, [hasGame, router]);
  return game && <GameView key={game.id} game={game} />;
}
