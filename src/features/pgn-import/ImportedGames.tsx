import { StyleSheet } from 'react-native';

import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useImportedGamesQuery } from '../../state/pgn/useImportedGamesQuery';
import { GameRow } from '../../ui/games/GameRow';
import { useOpenGame } from '../../ui/games/useOpenGame';
import { Card, DividedList } from '../../ui/primitives/Card';

/** Diary rows that open the games of `gameIds`. */
export function ImportedGames({ gameIds }: { gameIds: readonly string[] }) {
  const openGame = useOpenGame();
  const isPro = useIsPro();
  const { data: items = [] } = useImportedGamesQuery(gameIds);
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
