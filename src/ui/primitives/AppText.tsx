import { Text, type TextProps } from 'react-native';

import { type ColorName, useTheme } from '../theme/theme';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...props
}: AppTextProps) {
  const { colors, direction, usesSystemFont } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, usesSystemFont),
        { color: colors[color], textAlign: align, writingDirection: direction },
        style,
      ]}
      {...props}
    />
  );
}
