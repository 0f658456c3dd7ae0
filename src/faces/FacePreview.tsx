import Diff from 'lucide-react-native/icons/diff';
import Flag from 'lucide-react-native/icons/flag';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Pause from 'lucide-react-native/icons/pause';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../domain/clock/duration';
import type { Side } from '../domain/game/side';
import { LeftToRight } from '../ui/primitives/LeftToRight';
import { useTheme } from '../ui/theme/theme';
import type { ClockFace } from './clockFace';
import { ClockHalf } from './ClockHalf';
import { FaceControl } from './FaceControl';

/** A preview is a phone of these dimensions, in points, scaled to its `width`. */
const PHONE = { width: 390, halfHeight: 380, controlSize: 48, controlMargin: 6, radius: 46 };
const CONTROL_ICONS = [Flag, Diff, Pause, Grid2x2, Undo2];

export const PREVIEW_REMAINING_MS = 3 * MINUTE_MS + 42 * SECOND_MS;
const OPPONENT_REMAINING_MS = 2 * MINUTE_MS + 58 * SECOND_MS;
const BASE_MS = 5 * MINUTE_MS;

interface FacePreviewProps {
  face: ClockFace;
  width: number;
  /** The time on the running half. */
  remainingMs?: number;
}

const SampleHalf = memo(function SampleHalf({
  face,
  width,
  side,
  remainingMs = PREVIEW_REMAINING_MS,
}: FacePreviewProps & { side: Side }) {
  const { t } = useTranslation();
  const { isColorBlind } = useTheme();
  const scale = width / PHONE.width;
  return (
    <ClockHalf
      face={face}
      width={width}
      height={Math.round(PHONE.halfHeight * scale)}
      scale={scale}
      layout="portrait"
      state={side === 'white' ? 'active' : 'inactive'}
      isColorBlind={isColorBlind}
      side={side}
      name={t(`chess.side.${side}`)}
      moveText={t('chess.moveNumber', { moveNumber: side === 'white' ? 18 : 17 })}
      caption="5+3"
      timingMode="fischer"
      remainingMs={remainingMs}
      gaugeFraction={remainingMs / BASE_MS}
    />
  );
});

const SampleControls = memo(function SampleControls({ face, width }: FacePreviewProps) {
  const scale = width / PHONE.width;
  const size = PHONE.controlSize * scale;
  return (
    <LeftToRight style={[styles.controls, { paddingVertical: PHONE.controlMargin * scale }]}>
      {CONTROL_ICONS.map((icon, index) => (
        <FaceControl
          key={index}
          face={face}
          icon={icon}
          width={icon === Pause ? size * 1.5 : size}
          height={size}
          isFilled={icon === Pause}
        />
      ))}
    </LeftToRight>
  );
});

export function getPreviewRadius(width: number): number {
  return (PHONE.radius * width) / PHONE.width;
}

function getFrameStyle({ face, width }: FacePreviewProps) {
  const borderRadius = getPreviewRadius(width);
  return [styles.frame, { width, borderRadius, backgroundColor: face.backgroundColor }];
}

/** A decorative, nearly square picture of the running half of `face`. */
export function FacePreview(props: FacePreviewProps) {
  return (
    <View aria-hidden style={getFrameStyle(props)}>
      <SampleHalf {...props} side="white" />
    </View>
  );
}

/** A decorative picture of the whole clock screen in `face`, about twice as high as wide. */
export function FaceScreenPreview(props: FacePreviewProps) {
  const { face, width } = props;
  return (
    <View aria-hidden style={getFrameStyle(props)}>
      <View style={styles.rotated}>
        <SampleHalf face={face} width={width} side="black" remainingMs={OPPONENT_REMAINING_MS} />
      </View>
      <SampleControls face={face} width={width} />
      <SampleHalf {...props} side="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  rotated: { transform: [{ rotate: '180deg' }] },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
