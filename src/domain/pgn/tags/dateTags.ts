import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

import { getStartEpochMs, hasTimeOfDay } from '../../game/game';
import type { PgnTags } from '../pgnGame';

const YEAR_FIRST_DATE = /^([12]\d{3})[./-](\d{1,2})[./-](\d{1,2})$/;
/** With dots the day always precedes the month. With slashes the order is ambiguous. */
const DAY_FIRST_DATE = /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/;
const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

/** Returns the local date of `Game.startedAt`, such as `2023-04-09`. */
export function getLocalDate(startedAt: string): string {
  return hasTimeOfDay(startedAt)
    ? formatISO(getStartEpochMs(startedAt), { representation: 'date' })
    : startedAt;
}

/** Returns an ISO date, or null for a missing, partial or impossible one. */
function parseDate(value = ''): string | null {
  const match = YEAR_FIRST_DATE.exec(value.replace(DAY_FIRST_DATE, '$3.$2.$1'));
  const [, year = '', month = '', day = ''] = match ?? [];
  return match && isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** Returns `Game.startedAt`. `Date` takes precedence over UTC tags that name another day. */
export function readStartedAt(tags: PgnTags): string | null {
  const utcDate = parseDate(tags.UTCDate);
  const date = parseDate(tags.Date) ?? utcDate;
  const utcTime = tags.UTCTime ?? '';
  // In a Lichess study or broadcast, `UTCTime` is the creation time of the chapter.
  const isChapter = 'ChapterName' in tags || 'BroadcastName' in tags;
  if (utcDate === null || isChapter || !TIME_OF_DAY.test(utcTime)) {
    return date;
  }
  const instant = `${utcDate}T${utcTime}.000Z`;
  return date === utcDate || date === getLocalDate(instant) ? instant : date;
}

export function formatDateTag(startedAt: string | null): string {
  return startedAt === null ? '????.??.??' : getLocalDate(startedAt).replaceAll('-', '.');
}

export function buildUtcTags(startedAt: string | null): PgnTags {
  if (startedAt === null || !hasTimeOfDay(startedAt)) {
    return {};
  }
  const instant = new Date(startedAt).toISOString();
  return { UTCDate: instant.slice(0, 10).replaceAll('-', '.'), UTCTime: instant.slice(11, 19) };
}
