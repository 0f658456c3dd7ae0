import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ADJUSTMENT_STEPS_MS } from '../../../domain/clock/adjustedTime';
import { AppText } from '../../../ui/primitives/AppText';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';

/** Steps that do not fit on one line wrap into two equal lines. */
const STEP_GROUPS = [ADJUSTMENT_STEPS_MS.slice(0, 3), ADJUSTMENT_STEPS_MS.slice(3)];
/** The width that a group needs for each character of its longest label. */
const GROUP_WIDTH_PER_CHARACTER = 28;

interface AdjustStepsProps {
  formatStep: (stepMs: number) => string;
  onStep: (stepMs: number) => void;
}

export function AdjustSteps({ formatStep, onStep }: AdjustStepsProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labelLengths = ADJUSTMENT_STEPS_MS.map((stepMs) => formatStep(stepMs).length);
  // Without a basis, Yoga gives the full width to a row whose children grow.
  const flexBasis = Math.max(...labelLengths) * GROUP_WIDTH_PER_CHARACTER * fontScale;
  return (
    <LeftToRight style={styles.groups}>
      {STEP_GROUPS.map((stepsMs) => (
        <View key={stepsMs[0]} style={[styles.group, { flexBasis }]}>
          {stepsMs.map((stepMs) => (
            <Touchable
              key={stepMs}
              aria-label={formatStep(stepMs)}
              onPress={() => onStep(stepMs)}
              style={[styles.step, { backgroundColor: colors.surfaceMuted }]}
            >
              <AppText variant="captionStrong" align="center">
                {formatStep(stepMs)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  group: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.xs },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.field,
  },
});
