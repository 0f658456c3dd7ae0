import { type ComponentRef, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { getMaxFontScale, getTextStyle } from '../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  onFocus?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, error, onFocus, style, ...inputProps }: TextFieldProps) {
  const { colors, scheme, direction, usesSystemFont } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          getTextStyle('body', usesSystemFont),
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: error === undefined ? validBorderColor : colors.error,
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
          inputProps.multiline ? styles.multiline : styles.singleLine,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // With a `lineHeight`, iOS draws a single line off center.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
});
