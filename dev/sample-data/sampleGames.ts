import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { getPressEvents } from '../../src/domain/clock/clockEvent';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/clock/duration';
import { type BoardMove, replayMoves } from '../../src/domain/game/buildMoves';
import { type GameOutcome, getWinResult } from '../../src/domain/game/game';
import { type GameRecord, summarizeBoard } from '../../src/domain/game/gameRecord';
import {
  type BySide,
  getMoveNumber,
  getOpponent,
  getPlySide,
  mapSides,
  type Side,
  SIDES,
} from '../../src/domain/game/side';
import { STANDARD_PRESETS } from '../../src/domain/time-control/presets';
import type { TimeControl } from '../../src/domain/time-control/timeControl';
import { buildClockEvents, buildGame } from '../../test/builders/buildGame';
import { createRandom, type Random } from '../../test/generators/random';
import sampleMoves from './sampleMoves.generated.json';

const SEED = 7;
const DAY_COUNT = 365;
const IMPROVED_DAY_COUNT = 26;
const OWNER_NAME = 'Ana';
const OPPONENT_NAMES = [
  'Ben',
  'Ben',
  'Ben',
  'Priya',
  'Priya',
  'Mateo',
  'Mateo',
  'Dad',
  'Yuki',
  'Omar',
];
const CONTROLS = STANDARD_PRESETS.filter(({ id }) => id === 'blitz' || id === 'rapid');
/** The probability of playing, in percent, from Sunday to Saturday. The club meets on Thursday. */
const PLAY_PERCENT_BY_WEEKDAY = [30, 15, 30, 15, 100, 20, 70];
const MIN_THINK_MS = 400;

interface Pairing {
  opponentName: string;
  ownerSide: Side;
  control: TimeControl;
  startEpochMs: number;
  /** The probability, in percent, that the owner plays too slowly. */
  slowPlayPercent: number;
}

function drawBoolean(random: Random, truePercent: number): boolean {
  return random.getInteger(1, 100) <= truePercent;
}

/** Each side spends a share of its remaining time that peaks in the early middlegame. */
function generateThinkTimesMs(
  random: Random,
  control: TimeControl,
  plyCount: number,
  spendRates: BySide<number>,
): number[] {
  const remainingMs = mapSides((side) => control[side].baseMs);
  const thinkTimesMs = [0];
  for (let plyIndex = 1; plyIndex < plyCount; plyIndex += 1) {
    const side = getPlySide(plyIndex);
    const { incMs } = control[side];
    const phaseFactor = Math.min(1, (getMoveNumber(plyIndex) / 12) ** 2);
    const noiseFactor = 0.3 + 2.9 * (random.getInteger(0, 100) / 100) ** 3;
    const meanThinkMs = (remainingMs[side] * spendRates[side] + incMs * 0.55) * phaseFactor;
    const maxThinkMs = drawBoolean(random, 85) ? remainingMs[side] / 2 : Infinity;
    const thinkMs = MIN_THINK_MS + Math.round(Math.min(meanThinkMs * noiseFactor, maxThinkMs));
    thinkTimesMs.push(thinkMs);
    if (thinkMs >= remainingMs[side]) break;
    remainingMs[side] += incMs - thinkMs;
  }
  return thinkTimesMs;
}

function drawOutcome(random: Random, ownerSide: Side, isSlowPlay: boolean): GameOutcome {
  if (drawBoolean(random, 14)) {
    return { result: '1/2-1/2', termination: 'draw' };
  }
  const winner = drawBoolean(random, isSlowPlay ? 38 : 68) ? ownerSide : getOpponent(ownerSide);
  return { result: getWinResult(winner), termination: 'resign' };
}

function generateRecord(
  random: Random,
  sequence: readonly BoardMove[],
  pairing: Pairing,
): GameRecord {
  const { ownerSide, opponentName, control, startEpochMs } = pairing;
  const isSlowPlay = drawBoolean(random, pairing.slowPlayPercent);
  const spendRates = mapSides((side) =>
    side === ownerSide && isSlowPlay ? 0.14 : random.getInteger(25, 55) / 1000,
  );
  const plyCount = Math.min(random.getInteger(isSlowPlay ? 72 : 44, 100), sequence.length);
  const events = buildClockEvents(
    control,
    generateThinkTimesMs(random, control, plyCount, spendRates),
  );
  const flagEvent = events.find((event) => event.type === 'flag');
  const hasMoves = drawBoolean(random, control.id === 'rapid' ? 95 : 50);
  const moves = hasMoves ? sequence.slice(0, getPressEvents(events).length) : [];
  const game = buildGame({
    id: `sample-${startEpochMs}`,
    startedAt: new Date(startEpochMs).toISOString(),
    endedAt: new Date(startEpochMs + (events.at(-1)?.t ?? 0)).toISOString(),
    whiteName: ownerSide === 'white' ? OWNER_NAME : opponentName,
    blackName: ownerSide === 'white' ? opponentName : OWNER_NAME,
    controlSnapshot: control,
    sanMoves: moves.map((move) => move.san),
    events,
    ...(flagEvent
      ? { result: getWinResult(getOpponent(flagEvent.side)), termination: 'flag' }
      : drawOutcome(random, ownerSide, isSlowPlay)),
  });
  return { game, board: summarizeBoard(moves) };
}

/** Returns the games of one evening against one opponent, with alternating colors. */
function generatePairings(random: Random, nowEpochMs: number, ageInDays: number): Pairing[] {
  const evening = set(subDays(nowEpochMs, ageInDays), {
    hours: 19,
    minutes: random.getInteger(0, 40),
    seconds: 0,
    milliseconds: 0,
  });
  if (ageInDays > 0 && !drawBoolean(random, PLAY_PERCENT_BY_WEEKDAY[evening.getDay()] ?? 0)) {
    return [];
  }
  const firstEpochMs = Math.min(evening.getTime(), Math.floor(nowEpochMs / HOUR_MS - 2) * HOUR_MS);
  const opponentName = random.pickItem(OPPONENT_NAMES);
  const control = random.pickItem(CONTROLS);
  const firstSide = random.pickItem(SIDES);
  const gameIntervalMs = 2.5 * control.white.baseMs + 5 * MINUTE_MS;
  return Array.from({ length: random.getInteger(1, 4) }, (_, gameIndex) => ({
    opponentName,
    control,
    ownerSide: gameIndex % 2 === 0 ? firstSide : getOpponent(firstSide),
    startEpochMs: firstEpochMs + gameIndex * gameIntervalMs,
    slowPlayPercent: ageInDays < IMPROVED_DAY_COUNT ? 20 : 50,
  }));
}

/** Generates a club player's year up to `nowEpochMs`, with less time trouble toward its end. */
export function generateSampleGames(nowEpochMs: number): GameRecord[] {
  const random = createRandom(SEED);
  const sequences = sampleMoves.map((line) => replayMoves(line.split(' ')));
  return Array.from({ length: DAY_COUNT }, (_, ageInDays) =>
    generatePairings(random, nowEpochMs, ageInDays),
  )
    .flat()
    .map((pairing) => generateRecord(random, random.pickItem(sequences), pairing));
}
