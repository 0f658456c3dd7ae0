import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from '../../ui/primitives/Icon';
import { useTheme } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';
import { getMaxFontScale, getTextStyle } from '../../ui/theme/typography';

const MAX_SEARCH_LENGTH = 100;

type SearchFieldProps = Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus'
>;

/** Fills the free width of a row. */
export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme, direction, usesSystemFont } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[
          getTextStyle('body', usesSystemFont),
          styles.input,
          { color: colors.text, textAlign: direction === 'rtl' ? 'right' : 'left' },
        ]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
