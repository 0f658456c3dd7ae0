import { getDialAngles } from './dialAngles';

it('shows six o’clock at the deadline', () => {
  expect(getDialAngles(0)).toMatchObject({ hourHand: 180, minuteHand: 0, secondHand: 0 });
});

it('shows half past four with 90 minutes left', () => {
  expect(getDialAngles(5_400_000)).toMatchObject({ hourHand: 135, minuteHand: 180 });
});

it('points the second hand at nine with 15 seconds left', () => {
  expect(getDialAngles(15_000).secondHand).toBe(270);
});

it('shows nine o’clock with nine hours left', () => {
  expect(getDialAngles(32_400_000)).toMatchObject({ hourHand: 270, minuteHand: 0 });
});

it('leaves the flag down before the last three minutes', () => {
  expect(getDialAngles(240_000).flag).toBe(0);
});

it('lifts the flag by two thirds with one minute left', () => {
  expect(getDialAngles(60_000).flag).toBeCloseTo(50);
});

it('keeps the flag up during the last tenth of a second', () => {
  expect(getDialAngles(100).flag).toBeCloseTo(75, 1);
});

it('drops the flag at the deadline', () => {
  expect(getDialAngles(0).flag).toBe(0);
});
