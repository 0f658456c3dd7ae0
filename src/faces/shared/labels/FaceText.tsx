import { StyleSheet, Text, type TextStyle } from 'react-native';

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
}

/** Returns null when the face has no font that can draw `text`. */
function getFaceFontStyle(labelStyle: LabelStyle, text: string, scale: number): TextStyle | null {
  const { font, fontSize = DEFAULT_FONT_SIZE, letterSpacing = 0, isUppercase = false } = labelStyle;
  if (font === undefined || !canDrawText(font, isUppercase ? text.toUpperCase() : text)) {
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
}: FaceTextProps) {
  const { usesSystemFont } = useTheme();
  const { face, geometry, palette, isFontLoaded } = useHalf();
  const scale = geometry.scale * SIZE_FACTORS[variant];
  const faceFontStyle = isFontLoaded ? getFaceFontStyle(face.labelStyle, children, scale) : null;
  const uiFontStyle = {
    ...getTextStyle(variant === 'name' ? 'bodyStrong' : 'bodyMedium', usesSystemFont),
    fontSize: DEFAULT_FONT_SIZE * scale,
    lineHeight: DEFAULT_FONT_SIZE * MIN_LINE_HEIGHT_RATIO * scale,
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        styles.text,
        isCentered && styles.centered,
        face.labelStyle.isUppercase && !isCaseSensitive(children) && styles.uppercase,
        faceFontStyle ?? uiFontStyle,
        { color: color ?? palette.label },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', flexShrink: 1, includeFontPadding: false },
  uppercase: { textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});
