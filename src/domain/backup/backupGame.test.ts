import { Chess } from 'chess.js';

import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { generateMoves } from '../../../test/generators/generateMoves';
import { createRandom } from '../../../test/generators/random';
import { createGameRecord } from '../game/gameRecord';
import { TOURNAMENT_PRESETS } from '../time-control/presets';
import { parseBackupGame, serializeBackupGame } from './backupGame';

afterEach(() => jest.restoreAllMocks());

it('replays no move of an unedited game', () => {
  const json = serializeBackupGame(createGameRecord(buildGame({ sanMoves: OPERA_GAME_SAN_MOVES })));
  const playMove = jest.spyOn(Chess.prototype, 'move');

  parseBackupGame(JSON.parse(json), 'games[0]');

  expect(playMove).not.toHaveBeenCalled();
});

it('writes at most 12 KB for an 80-ply game with three periods', () => {
  const game = buildGame({
    controlSnapshot: TOURNAMENT_PRESETS.find(({ id }) => id === 'tournament-three-periods'),
    sanMoves: generateMoves(createRandom(1), 80).map((move) => move.san),
    thinkTimesMs: Array(80).fill(123_456),
  });

  const json = serializeBackupGame(createGameRecord(game));

  expect(Buffer.byteLength(json)).toBeLessThanOrEqual(12_000);
});
