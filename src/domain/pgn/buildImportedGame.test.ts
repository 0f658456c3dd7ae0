import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { playClockActions } from '../../../test/builders/playClockActions';
import { adjustAt, checkFlagAt, pauseAt, pressAt, startAt } from '../../../test/clock/clockActions';
import { endAt, FOOLS_MATE, moveAt, runGame } from '../../../test/clock/gameActions';
import { getVerdict } from '../coaching/verdict';
import { getPlayerStats } from '../game/playerStats';
import { buildFinishedGame } from '../live-game/finishedGame';
import { buildImportedGame } from './buildImportedGame';
import { readExportedControl } from './control/readTaggedControl';
import { parsePgn } from './parsePgn';
import { replayLegalPrefix } from './replayLegalPrefix';
import { readGameHeader } from './tags/readGameHeader';
import { writePgn } from './writePgn';

const ONE_MINUTE = buildTimeControl({ baseMs: 60_000 });

function exportGame(actions, sanMoves, control = ONE_MINUTE) {
  return writePgn({ ...playClockActions(control, actions), sanMoves });
}

function importGame(text) {
  const [pgnGame] = parsePgn(text);
  const { tags, sanMoves } = pgnGame;
  return buildImportedGame(
    { pgnGame, header: readGameHeader(tags), control: readExportedControl(tags) },
    { id: 'imported', legalPrefix: replayLegalPrefix(sanMoves), fallbackControl: null },
  );
}

it('restores the unfinished last think', () => {
  const game = importGame(exportGame([pressAt(0, 'white'), pauseAt(12_500)], ['e4']));

  expect(getPlayerStats(game, 'black')).toMatchObject({ usedMs: 12_500, remainingMs: 47_500 });
});

it('restores a flag when the termination was changed to a resignation', () => {
  const game = importGame(exportGame([pressAt(0, 'white'), checkFlagAt(60_000)], ['e4']));

  expect(getVerdict(game, 'black')).toBe('flagged');
});

it('restores the time left after a mating move without a press', () => {
  const presses = [pressAt(0, 'white'), pressAt(1_000, 'black'), pressAt(2_000, 'white')];

  const game = importGame(exportGame([...presses, pauseAt(5_000)], FOOLS_MATE));

  expect(getPlayerStats(game, 'black').remainingMs).toBe(56_000);
});

it('gives no bonus to an untimed first move under a tournament start', () => {
  const control = buildTimeControl({ mode: 'fischer', incMs: 2_000, isTournamentStart: true });
  const playedGame = buildFinishedGame(runGame([moveAt(0, 'e2e4'), endAt(1_000)], control));

  const game = importGame(writePgn(playedGame));

  expect(game.events[0].bonusMs).toBe(0);
});

it('credits a period whose jump an adjustment cancels', () => {
  const additionalPeriods = [{ afterMoveNumber: 1, addedMs: 30_000, incMs: 0 }];
  const control = buildTimeControl({ baseMs: 60_000, additionalPeriods });
  const actions = [
    startAt(0),
    adjustAt(0, 'white', 30_000),
    pressAt(1_000, 'white'),
    pauseAt(2_000),
  ];

  const game = importGame(exportGame(actions, ['e4'], control));

  expect(game.events[0].periodAddedMs).toBe(30_000);
});

it.each([
  ['the readings were removed', /\{.*\}/],
  ['its value is malformed', /pause /],
])('ignores the FinalTurn tag when %s', (_, removedPattern) => {
  const text = exportGame([pressAt(0, 'white'), pauseAt(12_500)], ['e4']);

  const game = importGame(text.replace(removedPattern, ''));

  expect(game.events.map(({ type }) => type)).toEqual(['press']);
});
