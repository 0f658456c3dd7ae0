import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROW_THUMBNAIL_SIZE } from '../../ui/games/GameRow';
import { ListCard } from '../../ui/primitives/Card';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';

const ROW_COUNTS_BY_DAY = [3, 2];
const LINE_WIDTHS = ['45%', '35%', '60%'] as const;

export function DiarySkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_COUNTS_BY_DAY.map((rowCount, dayIndex) => (
        <View key={dayIndex}>
          <View style={[styles.line, styles.dayHeader, fill]} />
          <ListCard>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                <View style={[styles.thumbnail, fill]} />
                <View style={styles.lines}>
                  {LINE_WIDTHS.map((width) => (
                    <View key={width} style={[styles.line, fill, { width }]} />
                  ))}
                </View>
              </View>
            ))}
          </ListCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  dayHeader: { width: '35%', marginTop: SPACING.lg, marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  thumbnail: { width: ROW_THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: RADIUS.badge },
  lines: { flex: 1, gap: SPACING.md },
  line: { height: 13, borderRadius: RADIUS.round },
});
