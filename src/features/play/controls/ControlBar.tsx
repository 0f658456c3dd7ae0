import { StyleSheet } from 'react-native';

import type { ClockFace } from '../../../faces/clockFace';
import { FaceControl } from '../../../faces/FaceControl';
import type { Box } from '../../../faces/shared/layout/box';
import { TouchTarget } from '../../../ui/touch/TouchTarget';
import { getBoxStyle, type PlayLayout } from '../layout/playLayout';
import type { PlayControl } from './usePlayControls';

interface ControlBarProps {
  face: ClockFace;
  layout: PlayLayout;
  controls: readonly PlayControl[];
  pressedBox: Box | null;
}

export function ControlBar({ face, layout, controls, pressedBox }: ControlBarProps) {
  return layout.controls.map(({ touchBox, buttonWidth, buttonHeight }, index) => {
    const control = controls[index];
    return (
      control && (
        <TouchTarget
          // The view stays mounted when its control changes, which keeps the screen reader's focus.
          key={index}
          label={control.label}
          aria-disabled={control.isDisabled}
          aria-selected={control.isSelected}
          onActivate={control.onActivate}
          style={[styles.cell, getBoxStyle(touchBox)]}
        >
          <FaceControl
            face={face}
            icon={control.icon}
            width={buttonWidth}
            height={buttonHeight}
            isFilled={control.isFilled}
            isDisabled={control.isDisabled}
            isPressed={touchBox === pressedBox}
          />
        </TouchTarget>
      )
    );
  });
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
