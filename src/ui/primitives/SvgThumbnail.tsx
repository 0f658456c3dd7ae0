import { Image } from 'expo-image';
import type { DimensionValue } from 'react-native';

import { RADIUS } from '../theme/tokens';

/** Draws a square, ASCII-only `svg` document as one decorative native view. */
export function SvgThumbnail({ svg, size }: { svg: string; size: DimensionValue }) {
  // Android decodes only base64 data URIs.
  const uri = `data:image/svg+xml;base64,${btoa(svg)}`;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      recyclingKey={svg}
      cachePolicy="memory"
      style={{ width: size, aspectRatio: 1, borderRadius: RADIUS.badge }}
    />
  );
}
