import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CLOCK_FACES } from '../../../faces/faceRegistry';
import { useFormatters } from '../../../i18n/useFormatters';
import { useActiveFace } from '../../../state/faces/useActiveFace';
import { Card } from '../../../ui/primitives/Card';
import { ListRow } from '../../../ui/primitives/ListRow';
import { SPACING } from '../../../ui/theme/tokens';
import { FaceOption } from './FaceOption';

const OPTION_WIDTH = 72;

export function FaceStripCard() {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const router = useRouter();
  const activeFace = useActiveFace();
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('faces.title')}
        titleVariant="bodyMedium"
        value={joinDetails([
          activeFace.name,
          t('faces.showAll', { faceCount: CLOCK_FACES.length }),
        ])}
        onPress={() => router.navigate('/faces')}
        style={styles.header}
      />
      {/* FlatList computes offsets in the device's direction, which may differ from the app's. */}
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {CLOCK_FACES.map((face) => (
          <FaceOption key={face.id} face={face} width={OPTION_WIDTH} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  header: { paddingHorizontal: SPACING.lg },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
