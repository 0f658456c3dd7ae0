import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Returns queries for what the user can reach: the open sheet, or else the whole screen. */
function getActiveLayer() {
  const sheet = screen.queryAllByTestId('sheet').at(-1);
  return sheet ? within(sheet) : screen;
}

/** Presses the control with `role` and `name`, then lets queries and navigation complete. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(getActiveLayer().getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(getActiveLayer().getByLabelText(label), text);
  await advanceTime(0);
}
