import { memo } from 'react';

import type { HeaderProps } from '../../clockFace';
import { useHalf } from '../halfContext';
import { DelayBadge } from './DelayBadge';
import { FaceText } from './FaceText';
import { LabelGroup, LabelLine, LabelRegion } from './LabelLayout';
import { PlayerLabel } from './PlayerLabel';

const FOUR_LINE_HEIGHT = 84;

interface RowLabelsProps extends HeaderProps {
  note: string;
  delayText?: string;
}

/** Stacks every label beside the digits, in a half above or below the board. */
export const RowLabels = memo(function RowLabels({
  side,
  name,
  moveText,
  note,
  delayText,
}: RowLabelsProps) {
  const { header } = useHalf().regions;
  const canWrapNote = header.height >= FOUR_LINE_HEIGHT || moveText === undefined;
  return (
    <LabelRegion box={header} justifyContent="flex-start">
      <LabelGroup>
        <LabelLine>
          <PlayerLabel side={side} name={name} />
        </LabelLine>
        <LabelLine>
          {delayText !== undefined && <DelayBadge text={delayText} />}
          {moveText !== undefined && <FaceText variant="small">{moveText}</FaceText>}
        </LabelLine>
        {note !== '' && (
          <FaceText variant="small" lineCount={canWrapNote ? 2 : 1}>
            {note}
          </FaceText>
        )}
      </LabelGroup>
    </LabelRegion>
  );
});
