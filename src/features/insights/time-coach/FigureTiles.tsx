import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../../i18n/useFormatters';
import type { Figure } from '../../../reports/insights/insightContent';
import { GamesLink } from '../../../ui/coaching/GamesLink';
import { AppText } from '../../../ui/primitives/AppText';
import { Card } from '../../../ui/primitives/Card';
import { SPACING } from '../../../ui/theme/tokens';

const MIN_TILE_WIDTH = 150;

/** Tiles side by side, or stacked on a narrow phone and with large text. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }) {
  const { joinDetails } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, notes, selection }) => (
        <GamesLink
          key={label}
          label={joinDetails([label, value, ...notes])}
          selection={selection}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Card style={styles.card}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="numeralLarge">{value}</AppText>
            {notes.map((note) => (
              <AppText key={note} variant="caption" color="textMuted">
                {note}
              </AppText>
            ))}
          </Card>
        </GamesLink>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, maxWidth: '100%' },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACING.md, paddingHorizontal: SPACING.md },
});
