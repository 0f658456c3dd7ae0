import { G, Path } from 'react-native-svg';

import type { GaugeProps } from '../clockFace';
import { getGaugeSegments } from '../shared/artwork/gaugeSegments';
import { getRectanglePath } from '../shared/artwork/paths';
import { type Box, insetBox } from '../shared/layout/box';

const SEGMENT_COUNT = 16;

function getSegmentPath(segment: Box): string {
  return getRectanglePath(insetBox(segment, segment.width / 8, 0));
}

export function PixelGauge({ box, palette, fraction }: GaugeProps) {
  const { filledSegments, emptySegments } = getGaugeSegments(box, SEGMENT_COUNT, fraction);
  return (
    <G fill={palette.digits}>
      <Path d={filledSegments.map(getSegmentPath).join('')} />
      <Path d={emptySegments.map(getSegmentPath).join('')} fillOpacity={0.2} />
    </G>
  );
}
