import { DelayBadge } from './DelayBadge';
import { FaceText } from './FaceText';
import type { HalfNotes } from './halfNotes';
import { LabelLine } from './LabelLayout';

/** A longer note gets a smaller font. */
const MAX_SHORT_NOTE_LENGTH = 24;

interface NoteLinesProps extends HalfNotes {
  /** Uses the smaller font and puts the delay on a line of its own. */
  isNarrow: boolean;
  isCentered?: boolean;
}

export function NoteLines({
  delayText,
  firstNote,
  secondNote,
  isNarrow,
  isCentered,
}: NoteLinesProps) {
  const badge = delayText !== undefined && <DelayBadge text={delayText} />;
  const hasOtherLine = secondNote !== undefined || (isNarrow && delayText !== undefined);
  const isSmall = isNarrow || hasOtherLine || (firstNote?.length ?? 0) > MAX_SHORT_NOTE_LENGTH;
  return (
    <>
      {isNarrow && <LabelLine>{badge}</LabelLine>}
      <LabelLine>
        {!isNarrow && badge}
        {firstNote !== undefined && (
          <FaceText
            variant={isSmall ? 'small' : 'regular'}
            lineCount={hasOtherLine ? 1 : 3}
            isCentered={isCentered}
          >
            {firstNote}
          </FaceText>
        )}
      </LabelLine>
      {secondNote !== undefined && <FaceText variant="small">{secondNote}</FaceText>}
    </>
  );
}
