import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box } from '../layout/box';
import type { HalfNotes } from './halfNotes';
import { isNarrowRegion, LabelGroup, LabelRegion } from './LabelLayout';
import { NoteLines } from './NoteLines';
import { OpponentTime } from './OpponentTime';

interface HalfFooterProps extends HalfNotes {
  box: Box;
  opponentName?: string;
  opponentTimeText?: string;
}

export const HalfFooter = memo(function HalfFooter({
  box,
  opponentName = '',
  opponentTimeText,
  ...notes
}: HalfFooterProps) {
  const hasOpponent = opponentTimeText !== undefined;
  const hasNotes = notes.firstNote !== undefined || notes.delayText !== undefined;
  if (!hasNotes && !hasOpponent) {
    return null;
  }

  const isNarrow = isNarrowRegion(box);
  const opponentLine = hasOpponent && (
    <OpponentTime name={opponentName} timeText={opponentTimeText} />
  );
  return hasNotes && hasOpponent && !isNarrow ? (
    <LabelRegion box={box} justifyContent="space-between">
      <LabelGroup>
        <NoteLines {...notes} isNarrow={notes.delayText !== undefined} />
      </LabelGroup>
      <View style={styles.opponent}>
        <LabelGroup>{opponentLine}</LabelGroup>
      </View>
    </LabelRegion>
  ) : (
    <LabelRegion box={box} justifyContent="center">
      <LabelGroup isCentered>
        {opponentLine}
        <NoteLines {...notes} isNarrow={isNarrow} isCentered />
      </LabelGroup>
    </LabelRegion>
  );
});

const styles = StyleSheet.create({
  opponent: { maxWidth: '46%' },
});
