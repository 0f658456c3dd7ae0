import type { HalfShape } from '../layout/halfGeometry';

export interface NoteSources {
  /** An instruction or a status. It replaces `periodText`, `paceText` and `caption`. */
  hint?: string;
  /** The US delay that is counting down. It replaces `paceText` and `caption`. */
  delayText?: string;
  periodText?: string;
  paceText?: string;
  /** The time control, such as `3+2`. It is shown only when none of the other texts is. */
  caption?: string;
}

export interface HalfNotes {
  delayText?: string;
  firstNote?: string;
  secondNote?: string;
}

/** Selects at most two of the texts, which is what the smallest half can show. */
export function getHalfNotes(sources: NoteSources, shape: HalfShape): HalfNotes {
  const { hint, delayText, periodText, paceText, caption } = sources;
  if (hint !== undefined || delayText !== undefined) {
    return { delayText, firstNote: hint ?? periodText };
  }
  if (periodText !== undefined) {
    return { firstNote: periodText, secondNote: paceText };
  }
  return { firstNote: paceText ?? (shape === 'row' ? undefined : caption) };
}
