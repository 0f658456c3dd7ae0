import { buildLocalization } from '../../../test/builders/buildLocalization';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { TOURNAMENT_PRESETS } from '../../domain/time-control/presets';
import { describeControl } from './describeControl';

const { t, formatters } = buildLocalization();

it('describes the tournament presets', () => {
  expect(TOURNAMENT_PRESETS.map((preset) => describeControl(t, formatters, preset))).toEqual([
    '3 min · +2 s',
    '15 min · +10 s',
    '40 moves in 90 min, then 30 min · +30 s',
    '40 moves in 120 min, 20 in 60 min, then 15 min · +30 s from move 61',
    '30 min · 5 s delay',
    '60 min · 5 s delay',
    '40 moves in 120 min, then 30 min · 10 s delay',
  ]);
});

it('describes time odds by side', () => {
  const control = buildTimeControl({ black: { baseMs: 120_000 } });

  expect(describeControl(t, formatters, control)).toBe('White 5:00 · Black 2:00');
});
