import { getHalfNotes } from './halfNotes';

const SOURCES = { caption: '3+2', periodText: 'Period 1 of 2', paceText: '5:30 by move 20' };

it('shows the caption when there is no other text', () => {
  expect(getHalfNotes({ caption: '3+2' }, 'full')).toEqual({ firstNote: '3+2' });
});

it('omits the caption above or below the board', () => {
  expect(getHalfNotes({ caption: '3+2' }, 'row')).toEqual({});
});

it('shows the pace hint instead of the caption', () => {
  expect(getHalfNotes({ ...SOURCES, periodText: undefined }, 'full')).toEqual({
    firstNote: '5:30 by move 20',
  });
});

it('shows the period above the pace hint', () => {
  expect(getHalfNotes(SOURCES, 'full')).toEqual({
    firstNote: 'Period 1 of 2',
    secondNote: '5:30 by move 20',
  });
});

it('keeps only the period while the delay counts down', () => {
  expect(getHalfNotes({ ...SOURCES, delayText: 'Delay 3' }, 'full')).toEqual({
    delayText: 'Delay 3',
    firstNote: 'Period 1 of 2',
  });
});

it('shows a hint instead of the period and the pace hint', () => {
  expect(getHalfNotes({ ...SOURCES, hint: 'Paused' }, 'full')).toEqual({ firstNote: 'Paused' });
});
