import { type Box, getCenteredBox } from '../../../faces/shared/layout/box';
import { SPACING } from '../../../ui/theme/tokens';
import type { ControlLayout } from './playLayout';

/** The relative widths of the five controls in a row. The middle one starts and pauses. */
const CONTROL_WEIGHTS = [1, 1, 1.35, 1, 1];
/** The longest touch box of a control of weight 1, in button sizes. */
const MAX_CELL_LENGTH = 1.45;
const WIDE_BUTTON_WIDTH = 1.5;

function sumWeights(controlCount: number): number {
  return CONTROL_WEIGHTS.slice(0, controlCount).reduce((total, weight) => total + weight, 0);
}

export function layoutControlRow(bar: Box, buttonSize: number): ControlLayout[] {
  const totalWeight = sumWeights(CONTROL_WEIGHTS.length);
  const cellWidth = Math.min(bar.width / totalWeight, buttonSize * MAX_CELL_LENGTH);
  const row = getCenteredBox(bar, cellWidth * totalWeight, bar.height);
  const size = Math.min(buttonSize, cellWidth - SPACING.sm);
  return CONTROL_WEIGHTS.map((weight, index) => ({
    touchBox: { ...row, x: row.x + sumWeights(index) * cellWidth, width: weight * cellWidth },
    buttonWidth: weight > 1 ? size * WIDE_BUTTON_WIDTH : size,
    buttonHeight: size,
  }));
}

export function layoutControlColumn(bar: Box, buttonSize: number): ControlLayout[] {
  const cellHeight = Math.min(bar.height / CONTROL_WEIGHTS.length, buttonSize * MAX_CELL_LENGTH);
  const column = getCenteredBox(bar, bar.width, cellHeight * CONTROL_WEIGHTS.length);
  return CONTROL_WEIGHTS.map((_, index) => ({
    touchBox: { ...column, y: column.y + index * cellHeight, height: cellHeight },
    buttonWidth: buttonSize,
    buttonHeight: buttonSize,
  }));
}
