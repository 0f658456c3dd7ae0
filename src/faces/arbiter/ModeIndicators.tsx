import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimingMode } from '../../domain/time-control/timeControl';
import { FaceText } from '../shared/labels/FaceText';
import { LabelRegion } from '../shared/labels/LabelLayout';
import type { Box } from '../shared/layout/box';

const BONUS_MODES = ['fischer', 'bronstein', 'usdelay'] as const;

/** Imitates the fixed words of an LCD: those that do not apply stay faintly visible. */
export function ModeIndicators({ box, timingMode }: { box: Box; timingMode: TimingMode }) {
  const { t } = useTranslation();
  return (
    <LabelRegion box={box} justifyContent="space-evenly">
      {BONUS_MODES.map((mode) => (
        <View
          key={mode}
          testID={mode === timingMode ? 'selected-timing-mode' : undefined}
          style={[styles.indicator, mode !== timingMode && styles.unselected]}
        >
          <FaceText variant="tiny">{t(`chess.mode.${mode}`)}</FaceText>
        </View>
      ))}
    </LabelRegion>
  );
}

const styles = StyleSheet.create({
  indicator: { flexShrink: 1 },
  unselected: { opacity: 0.15 },
});
