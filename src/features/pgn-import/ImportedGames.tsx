import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useImportedGamesQuery } from '../../state/pgn/useImportedGamesQuery';
import { GameRow } from '../../ui/games/GameRow';
import { Card, DividedList } from '../../ui/primitives/Card';

/** Diary rows that open the games of `gameIds`. */
export function ImportedGames({ gameIds }: { gameIds: readonly string[] }) {
  const router = useRouter();
  const isPro = useIsPro();
  const { data: items = [] } = useImportedGamesQuery(gameIds);

  function openGame(gameId: string) {
    router.navigate({ pathname: '/games/[gameId]', params: { gameId } });
  }

  return (
    <Card style={styles.card}>
      <DividedList>
        {items.map((item) => (
          <GameRow key={item.id} item={item} playerKey={null} isPro={isPro} onOpenGame={openGame} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
});
