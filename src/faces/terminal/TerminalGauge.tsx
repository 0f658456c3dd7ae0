import { Path } from 'react-native-svg';

import type { GaugeProps } from '../clockFace';
import { getGaugeSegments } from '../shared/artwork/gaugeSegments';
import { type Box, getCenter, insetBox } from '../shared/layout/box';

const CHARACTER_WIDTH = 11.5;
const STROKE_WIDTH = 1.8;

function getBracketsPath({ x, y, width, height }: Box): string {
  return `M${x + 4} ${y}h-4v${height}h4M${x + width - 4} ${y}h4v${height}h-4`;
}

function getHashPath(cell: Box): string {
  const { x, y } = getCenter(cell);
  const barOffset = cell.height / 5;
  const stemsPath = `M${x - 2} ${cell.y}v${cell.height}M${x + 2} ${cell.y}v${cell.height}`;
  return `${stemsPath}M${x - 4.5} ${y - barOffset}h9M${x - 4.5} ${y + barOffset}h9`;
}

function getPeriodPath(cell: Box): string {
  return `M${getCenter(cell).x - 1.2} ${cell.y + cell.height - 1}h2.4`;
}

/** Draws a text progress bar such as `[####....]`. */
export function TerminalGauge({ box, palette, fraction }: GaugeProps) {
  const track = insetBox(box, 8, box.height / 7);
  const characterCount = Math.floor(track.width / CHARACTER_WIDTH);
  const { filledSegments, emptySegments } = getGaugeSegments(track, characterCount, fraction);
  const subpaths = [
    getBracketsPath(insetBox(box, STROKE_WIDTH / 2)),
    ...filledSegments.map(getHashPath),
    ...emptySegments.map(getPeriodPath),
  ];
  return (
    <Path d={subpaths.join('')} fill="none" stroke={palette.digits} strokeWidth={STROKE_WIDTH} />
  );
}
