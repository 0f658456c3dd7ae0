import { useState } from 'react';

import { applyAdjustmentStep, isValidAdjustedMs } from '../../../domain/clock/adjustedTime';
import { getDisplayedMs } from '../../../domain/clock/clockDisplay';
import { type ClockState, getActiveSide, getRemainingMs } from '../../../domain/clock/clockState';
import { mapSides, type Side, SIDES } from '../../../domain/game/side';
import {
  createDurationInput,
  type DurationInput,
  parseDurationInput,
} from '../../../domain/input/durationInput';

function parseTypedMs(input: DurationInput): number | null {
  const typedMs = parseDurationInput(input);
  return typedMs !== null && isValidAdjustedMs(typedMs) ? typedMs : null;
}

/** Holds the edited times of both sides of the paused `clock`. */
export function useAdjustForm(clock: ClockState) {
  const currentMs = mapSides((side) => getRemainingMs(clock, side, clock.lastEventAtMs));
  const [selectedSide, setSelectedSide] = useState(getActiveSide(clock));
  const [editedMs, setEditedMs] = useState(currentMs);
  /** Null while the time of `selectedSide` is not being typed. */
  const [typedInput, setTypedInput] = useState<DurationInput | null>(null);
  const isInputInvalid = typedInput !== null && parseTypedMs(typedInput) === null;

  function setTime(remainingMs: number) {
    setEditedMs({ ...editedMs, [selectedSide]: remainingMs });
  }

  function selectSide(side: Side) {
    if (!isInputInvalid) {
      setSelectedSide(side);
      setTypedInput(null);
    }
  }

  function applyStep(stepMs: number) {
    setTypedInput(null);
    setTime(applyAdjustmentStep(editedMs[selectedSide], stepMs));
  }

  function startTyping() {
    setTypedInput(createDurationInput(getDisplayedMs(editedMs[selectedSide])));
  }

  function changeInput(input: DurationInput) {
    setTypedInput(input);
    setTime(parseTypedMs(input) ?? currentMs[selectedSide]);
  }

  return {
    currentMs,
    editedMs,
    selectedSide,
    typedInput,
    isInputInvalid,
    changedSides: SIDES.filter((side) => editedMs[side] !== currentMs[side]),
    selectSide,
    applyStep,
    startTyping,
    changeInput,
  };
}
