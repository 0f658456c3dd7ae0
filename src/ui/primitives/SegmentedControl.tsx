import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;
/** The dark scheme's `surface` is hard to tell from the track. */
const DARK_SELECTED_COLOR = '#FFFFFF29';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `tab` when the selection switches the content below the control. */
  optionRole?: 'radio' | 'tab';
}

/** Segments that do not fit on one line wrap, so no label is truncated. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  optionRole = 'radio',
}: SegmentedControlProps<Value>) {
  const { colors, scheme } = useTheme();
  const selectedColor = scheme === 'dark' ? DARK_SELECTED_COLOR : colors.surface;
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: selectedColor }],
              ]}
            >
              <AppText
                variant="captionMedium"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  selected: { boxShadow: '0 1px 2px #00000022' },
});
