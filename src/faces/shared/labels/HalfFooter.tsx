import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHalf } from '../halfContext';
import type { Box } from '../layout/box';
import { DelayBadge } from './DelayBadge';
import { FaceText } from './FaceText';
import { LabelGroup, LabelLine, LabelRegion } from './LabelLayout';
import { OpponentTime } from './OpponentTime';

/** A longer note gets a smaller font. */
const MAX_SHORT_NOTE_LENGTH = 24;

interface HalfFooterProps {
  box: Box;
  note: string;
  delayText?: string;
  opponentName?: string;
  opponentTimeText?: string;
}

export const HalfFooter = memo(function HalfFooter({
  box,
  note,
  delayText,
  opponentName = '',
  opponentTimeText,
}: HalfFooterProps) {
  const { labelStyle } = useHalf().face;
  const hasOpponent = opponentTimeText !== undefined;
  const hasNote = note !== '' || delayText !== undefined;
  if (!hasNote && !hasOpponent) {
    return null;
  }

  const isCentered = labelStyle.isCentered === true || !hasNote || !hasOpponent;
  const opponentLine = hasOpponent && (
    <OpponentTime name={opponentName} timeText={opponentTimeText} />
  );
  const noteLine = hasNote && (
    <LabelLine>
      {delayText !== undefined && <DelayBadge text={delayText} />}
      <FaceText
        variant={note.length > MAX_SHORT_NOTE_LENGTH ? 'small' : 'regular'}
        lineCount={2}
        isCentered={isCentered}
      >
        {note}
      </FaceText>
    </LabelLine>
  );
  return isCentered ? (
    <LabelRegion box={box} justifyContent="center">
      <LabelGroup isCentered>
        {noteLine}
        {opponentLine}
      </LabelGroup>
    </LabelRegion>
  ) : (
    <LabelRegion box={box} justifyContent="space-between">
      <LabelGroup>{noteLine}</LabelGroup>
      <View style={styles.opponent}>
        <LabelGroup>{opponentLine}</LabelGroup>
      </View>
    </LabelRegion>
  );
});

const styles = StyleSheet.create({
  opponent: { maxWidth: '50%' },
});
