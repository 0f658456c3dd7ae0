import { SECOND_MS } from '../clock/duration';
import { type BySide, mapSides } from '../game/side';
import { parseDurationInput } from '../input/durationInput';
import { parseWholeNumber } from '../input/parseWholeNumber';
import type { Period, SideControl, TimingMode } from './timeControl';
import type { SideInput, TimeControlForm } from './timeControlForm';
import { addedMsSchema, baseMsSchema, controlNameSchema, incMsSchema } from './timeControlSchema';

export const MAX_PERIOD_MOVE_NUMBER = 999;

/** The value of each field of one side. An invalid field is undefined. */
export interface SideValues extends Partial<Omit<SideControl, 'additionalPeriods'>> {
  additionalPeriods: Partial<Period>[];
}

interface FormValidation {
  /** Undefined when the name is invalid. */
  name: string | undefined;
  sideValues: BySide<SideValues>;
  /** Undefined unless every field of both sides is valid. */
  sideControls: BySide<SideControl> | undefined;
}

/** Returns the lowest move number after which the period at `periodIndex` may start. */
export function getMinPeriodMoveNumber(input: SideInput, periodIndex: number): number {
  return (parseWholeNumber(input.periods[periodIndex - 1]?.afterMoveNumber ?? '') ?? 0) + 1;
}

function parseIncMs(text: string, mode: TimingMode): number | undefined {
  if (mode === 'none') return 0;
  const seconds = parseWholeNumber(text);
  return seconds === null ? undefined : incMsSchema.safeParse(seconds * SECOND_MS).data;
}

function parseMoveNumber(text: string, minMoveNumber: number): number | undefined {
  const moveNumber = parseWholeNumber(text) ?? 0;
  return moveNumber >= minMoveNumber && moveNumber <= MAX_PERIOD_MOVE_NUMBER
    ? moveNumber
    : undefined;
}

function parseSideInput(input: SideInput): SideValues {
  return {
    baseMs: baseMsSchema.safeParse(parseDurationInput(input.baseTime)).data,
    mode: input.mode,
    incMs: parseIncMs(input.incSeconds, input.mode),
    additionalPeriods: input.periods.map((period, periodIndex) => ({
      afterMoveNumber: parseMoveNumber(
        period.afterMoveNumber,
        getMinPeriodMoveNumber(input, periodIndex),
      ),
      addedMs: addedMsSchema.safeParse(parseDurationInput(period.addedTime)).data,
      incMs: parseIncMs(period.incSeconds, input.mode),
    })),
  };
}

function isValidSide(values: SideValues): values is SideControl {
  return [values, ...values.additionalPeriods].every(
    (fields) => !Object.values<unknown>({ ...fields }).includes(undefined),
  );
}

export function validateTimeControlForm(form: TimeControlForm): FormValidation {
  const sideValues = mapSides((side) => parseSideInput(form.sides[side]));
  const { white, black } = sideValues;
  return {
    name: controlNameSchema.safeParse(form.name).data,
    sideValues,
    sideControls: isValidSide(white) && isValidSide(black) ? { white, black } : undefined,
  };
}
