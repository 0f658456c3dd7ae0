import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ClockFace } from '../../../faces/clockFace';
import { CLOCK_FACES } from '../../../faces/faceRegistry';
import { AppText } from '../../../ui/primitives/AppText';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../../ui/theme/tokens';
import { FaceOption } from './FaceOption';
import { usePreviewCountdown } from './usePreviewCountdown';

const COLUMN_COUNT = 3;
const COLUMN_GAP = SPACING.sm;
const FREE_FACES = CLOCK_FACES.filter((face) => !face.isPro);
const PRO_FACES = CLOCK_FACES.filter((face) => face.isPro);

interface FaceSectionProps {
  title: string;
  faces: readonly ClockFace[];
  previewRemainingMs: number;
}

function FaceSection({ title, faces, previewRemainingMs }: FaceSectionProps) {
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const optionWidth = Math.floor((gridWidth - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT);
  return (
    <>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {faces.map((face) => (
          <FaceOption
            key={face.id}
            face={face}
            width={optionWidth}
            previewRemainingMs={previewRemainingMs}
          />
        ))}
      </View>
    </>
  );
}

export function FacePickerScreen() {
  const { t } = useTranslation();
  const remainingMs = usePreviewCountdown();
  return (
    <Screen header={<StackHeader title={t('faces.title')} />}>
      <FaceSection title={t('faces.free')} faces={FREE_FACES} previewRemainingMs={remainingMs} />
      <FaceSection title={t('common.pro')} faces={PRO_FACES} previewRemainingMs={remainingMs} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
