import { memo } from 'react';

import type { HeaderProps } from '../../clockFace';
import { useHalf } from '../halfContext';
import { HeaderLines } from './HalfHeader';
import type { HalfNotes } from './halfNotes';
import { LabelGroup, LabelRegion } from './LabelLayout';
import { NoteLines } from './NoteLines';

/** Stacks every label beside the digits, in a half above or below the board. */
export const RowLabels = memo(function RowLabels({
  side,
  name,
  moveText,
  ...notes
}: HeaderProps & HalfNotes) {
  const { header } = useHalf().regions;
  return (
    <LabelRegion box={header} justifyContent="flex-start">
      <LabelGroup>
        <HeaderLines side={side} name={name} moveText={moveText} />
        <NoteLines {...notes} isNarrow />
      </LabelGroup>
    </LabelRegion>
  );
});
