import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../../../ui/theme/theme';
import { getTextStyle } from '../../../ui/theme/typography';
import { useHalf } from '../halfContext';
import { canDrawText, isCaseSensitive, type LabelStyle } from './labelStyle';

const DEFAULT_FONT_SIZE = 16;
const MIN_LINE_HEIGHT_RATIO = 1.3;
const SIZE_FACTORS = { name: 1.12, regular: 1, small: 0.9, tiny: 0.72 };

interface FaceTextProps {
  children: string;
  variant?: keyof typeof SIZE_FACTORS;
  color?: string;
  lineCount?: number;
  isCentered?: boolean;
  ellipsizeMode?: TextProps['ellipsizeMode'];
}

/** Returns null when the face has no font that can draw `text`. */
function getFaceFontStyle(labelStyle: LabelStyle, text: string, scale: number): TextStyle | null {
  const { font, fontSize = DEFAULT_FONT_SIZE, letterSpacing = 0 } = labelStyle;
  if (font === undefined || !canDrawText(font, text)) {
    return null;
  }
  const minLineHeight = DEFAULT_FONT_SIZE * MIN_LINE_HEIGHT_RATIO;
  return {
    fontFamily: font.family,
    fontSize: fontSize * scale,
    lineHeight: Math.max(fontSize * font.lineHeightRatio, minLineHeight) * scale,
    letterSpacing: letterSpacing * scale,
  };
}

/** A label in the face's font, or in the UI font while that one is loading or lacks a glyph. */
export function FaceText({
  children,
  variant = 'regular',
  color,
  lineCount = 1,
  isCentered = false,
  ellipsizeMode,
}: FaceTextProps) {
  const { i18n } = useTranslation();
  const { usesSystemFont } = useTheme();
  const { face, geometry, palette, isFontLoaded } = useHalf();
  const scale = geometry.scale * SIZE_FACTORS[variant];
  // Unlike `textTransform`, this follows the app's language: Turkish `i` becomes `İ`.
  const text =
    face.labelStyle.isUppercase && !isCaseSensitive(children)
      ? children.toLocaleUpperCase(i18n.language)
      : children;
  const faceFontStyle = isFontLoaded ? getFaceFontStyle(face.labelStyle, text, scale) : null;
  const uiFontStyle = {
    ...getTextStyle(variant === 'name' ? 'bodyStrong' : 'bodyMedium', usesSystemFont),
    fontSize: DEFAULT_FONT_SIZE * scale,
    lineHeight: DEFAULT_FONT_SIZE * MIN_LINE_HEIGHT_RATIO * scale,
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      ellipsizeMode={ellipsizeMode}
      style={[
        styles.text,
        isCentered && styles.centered,
        faceFontStyle ?? uiFontStyle,
        { color: color ?? palette.label },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
