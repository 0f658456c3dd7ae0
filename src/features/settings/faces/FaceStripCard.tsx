import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CLOCK_FACES } from '../../../faces/faceRegistry';
import { Card } from '../../../ui/primitives/Card';
import { ListRow } from '../../../ui/primitives/ListRow';
import { SPACING } from '../../../ui/theme/tokens';
import { FaceOption } from './FaceOption';

const OPTION_WIDTH = 72;
const VISIBLE_OPTION_COUNT = 6;

export function FaceStripCard() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('faces.title')}
        titleVariant="bodyMedium"
        value={t('faces.showAll', { faceCount: CLOCK_FACES.length })}
        onPress={() => router.navigate('/faces')}
        style={styles.header}
      />
      <FlatList
        horizontal
        role="radiogroup"
        data={CLOCK_FACES}
        renderItem={({ item }) => <FaceOption face={item} width={OPTION_WIDTH} />}
        initialNumToRender={VISIBLE_OPTION_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  header: { paddingHorizontal: SPACING.lg },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
