import { formatSideNotation } from '../../time-control/notation';
import { parseControlTag } from './parseControlTag';

it.each([
  ['180', ['3+0']],
  ['900+10', ['15+10']],
  ['90 + 30', ['1:30+30', '90+30']],
  ['40/5400+30:1800+30', ['40/90+30, 30+30']],
  ['40/7200:20/3600:900+30', ['40/120, 20/60, 15+30']],
  ['40/7200:0+10', ['40/120, 0+10']],
  ['40/90;SD/30 + 30', ['40/90+30, 30+30']],
  ['40/120 SD/30 d10', ['40/120 d10, 30 d10']],
  ['G/30;d5', ['G/30 d5']],
  ['G/60 inc30', ['60+30']],
  ['15\'+10"', ['15+10']],
  ['25 min, 5 sec delay', ['G/25 d5']],
  ['100 min for 40 moves, then 20 min, plus 30 seconds from move 1', ['40/100+30, 20+30']],
  ['120 min for 40 moves, then 30 min, plus 30 seconds from move 41', ['40/120, 30+30']],
  ['1 hour 30 minutes + 30 seconds', []],
  ['120/40+60/20+30(61)', []],
  ['1/259200', []],
  ['-', []],
  ['?', []],
])('reads %j as %j', (value, expectedNotations) => {
  expect(parseControlTag(value, { canBeMinutes: true }).map(formatSideNotation)).toEqual(
    expectedNotations,
  );
});
