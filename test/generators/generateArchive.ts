import { HOUR_MS } from '../../src/domain/clock/duration';
import type { GameOutcome } from '../../src/domain/game/game';
import { type GameRecord, summarizeBoard } from '../../src/domain/game/gameRecord';
import { STANDARD_PRESETS } from '../../src/domain/time-control/presets';
import type { SideControl } from '../../src/domain/time-control/timeControl';
import { buildGame } from '../builders/buildGame';
import { generateMoves } from './generateMoves';
import { createRandom, type Random } from './random';

/** The instant at which every generated archive ends. */
export const ARCHIVE_END_EPOCH_MS = Date.parse('2027-01-09T12:00:00.000Z');
/** The player who takes part in every generated game. */
export const ARCHIVE_OWNER_NAME = 'Ana';

const ARCHIVE_SPAN_MS = 3 * 365 * 24 * HOUR_MS;
const MIN_PLY_COUNT = 20;
const MAX_PLY_COUNT = 300;
const MOVE_SEQUENCE_COUNT = 12;
const MIN_THINK_MS = 150;
const OPPONENT_NAMES = ['Ben', 'Priya', 'Mateo', 'Yuki', 'Omar', 'Zoë', 'Ivan', 'Lena', 'Kofi'];
const OUTCOMES: readonly GameOutcome[] = [
  { result: '1-0', termination: 'resign' },
  { result: '0-1', termination: 'resign' },
  { result: '1/2-1/2', termination: 'draw' },
];

/** Spreads most of the base time over the game, so that no flag falls. */
function generateThinkTimesMs(
  random: Random,
  { baseMs, incMs }: SideControl,
  plyCount: number,
): number[] {
  const maxThinkMs = incMs + Math.floor(baseMs / Math.ceil(plyCount / 2 + 2));
  const minThinkMs = random.getInteger(MIN_THINK_MS, Math.floor(maxThinkMs * 0.9));
  return Array.from({ length: plyCount }, (_, plyIndex) =>
    plyIndex === 0 ? 0 : random.getInteger(minThinkMs, maxThinkMs),
  );
}

/**
 * Yields `gameCount` legal games of 20 to 300 plies, spread over three years. Move generation is
 * slow, so each game is a prefix of one of a few generated sequences.
 */
export function* generateArchive(seed: number, gameCount: number): Generator<GameRecord> {
  const random = createRandom(seed);
  const sequences = Array.from({ length: Math.min(gameCount, MOVE_SEQUENCE_COUNT) }, () =>
    generateMoves(random, MAX_PLY_COUNT),
  );
  for (let gameIndex = 0; gameIndex < gameCount; gameIndex += 1) {
    const moves = random
      .pickItem(sequences)
      .slice(0, random.getInteger(MIN_PLY_COUNT, MAX_PLY_COUNT));
    const control = random.pickItem(STANDARD_PRESETS);
    const opponentName = random.pickItem(OPPONENT_NAMES);
    const isOwnerWhite = random.getInteger(0, 1) === 0;
    const thinkTimesMs = generateThinkTimesMs(random, control.white, moves.length);
    const endEpochMs = ARCHIVE_END_EPOCH_MS - random.getInteger(0, ARCHIVE_SPAN_MS);
    const durationMs = thinkTimesMs.reduce((totalMs, thinkMs) => totalMs + thinkMs, 0);
    const game = buildGame({
      id: `game-${seed}-${gameIndex}`,
      startedAt: new Date(endEpochMs - durationMs).toISOString(),
      endedAt: new Date(endEpochMs).toISOString(),
      whiteName: isOwnerWhite ? ARCHIVE_OWNER_NAME : opponentName,
      blackName: isOwnerWhite ? opponentName : ARCHIVE_OWNER_NAME,
      controlSnapshot: control,
      sanMoves: moves.map((move) => move.san),
      thinkTimesMs,
      ...random.pickItem(OUTCOMES),
    });
    yield { game, board: summarizeBoard(moves) };
  }
}
