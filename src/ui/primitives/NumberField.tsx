import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { getMaxFontScale, getTextStyle } from '../theme/typography';
import { AppText } from './AppText';

interface NumberFieldProps {
  /** Shown under the number, such as `minutes`. */
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** The text as typed. Parse it with `parseWholeNumber`. */
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
  autoFocus?: boolean;
}

/** A large input for up to three digits. It fills its share of a row. */
export function NumberField({
  label,
  accessibilityLabel = label,
  isInvalid = false,
  ...inputProps
}: NumberFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.background;
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: isFocused ? colors.accentContainer : colors.background,
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    >
      <TextInput
        aria-label={accessibilityLabel}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        keyboardAppearance={scheme}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={getMaxFontScale('numeralLarge')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[getTextStyle('numeralLarge', false), styles.input, { color: colors.text }]}
        {...inputProps}
      />
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.3}
        aria-hidden
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingBottom: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.button },
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
    paddingBottom: 0,
    fontSize: 44,
    lineHeight: 54,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
