import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { parseWholeNumber } from '../../domain/input/parseWholeNumber';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { getTextStyle } from '../theme/typography';
import { useIsLargeText } from '../theme/useIsLargeText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { LeftToRight } from './LeftToRight';

interface StepperFieldProps {
  /** The name of the input for screen readers. */
  label: string;
  /** The text as typed. */
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  step?: number;
  /** Shows the allowed range as an error. */
  isInvalid: boolean;
  /** The visible description, beside the input. */
  children: ReactNode;
}

/** A whole number that can be typed or stepped. */
export function StepperField({
  label,
  value,
  onChangeText,
  min,
  max,
  step = 1,
  isInvalid,
  children,
}: StepperFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const isLargeText = useIsLargeText();

  function changeValueBy(delta: number) {
    onChangeText(String(Math.min(Math.max((parseWholeNumber(value) ?? 0) + delta, min), max)));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={isLargeText ? styles.fullWidth : styles.description}>{children}</View>
        <LeftToRight
          style={[
            styles.stepper,
            {
              backgroundColor: colors.surfaceMuted,
              borderColor: isInvalid ? colors.error : colors.surfaceMuted,
            },
          ]}
        >
          <IconButton
            icon={Minus}
            variant="plain"
            label={t('common.decrease', { field: label })}
            onPress={() => changeValueBy(-step)}
          />
          <TextInput
            aria-label={label}
            value={value}
            onChangeText={onChangeText}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            keyboardAppearance={scheme}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={1.3}
            style={[getTextStyle('numeralSmall', false), styles.input, { color: colors.text }]}
          />
          <IconButton
            icon={Plus}
            variant="plain"
            label={t('common.increase', { field: label })}
            onPress={() => changeValueBy(step)}
          />
        </LeftToRight>
      </View>
      <FieldError message={isInvalid ? t('common.numberRange', { min, max }) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  description: { flexGrow: 1, flexBasis: 140 },
  fullWidth: { width: '100%' },
  stepper: { flexDirection: 'row', borderWidth: 1.5, borderRadius: RADIUS.field },
  input: {
    width: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
