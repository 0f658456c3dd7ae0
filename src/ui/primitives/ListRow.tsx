import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { useIsLargeText } from '../theme/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** The current value, shown before `accessory`. */
  value?: string;
  icon?: LucideIcon;
  /** The color of the title and the icon. */
  color?: ColorName;
  /** The element at the end of the row. Defaults to a chevron; null shows none. */
  accessory?: ReactNode;
}

/** A pressable row whose accessible name is `title`. */
export function ListRow({
  title,
  titleVariant,
  subtitle,
  value,
  icon,
  color,
  accessory = <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />,
  style,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={title}
      aria-valuetext={value}
      accessibilityHint={subtitle}
      style={[styles.row, style]}
      {...props}
    >
      {icon && !isLargeText && <Icon icon={icon} color={color ?? 'accent'} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={titleVariant} color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textMuted" style={styles.texts}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flexShrink: 1 },
});
