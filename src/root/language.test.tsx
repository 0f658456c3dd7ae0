import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getSquare } from '../../test/boardInteractions';
import { pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import arabicMessages from '../i18n/locales/ar.json';

/** Returns the layout direction that `element` sets or inherits. */
function getDirection(element) {
  return StyleSheet.flatten(element.props.style)?.direction ?? getDirection(element.parent);
}

async function selectLanguage(nativeName) {
  const app = await renderApp({ initialUrl: '/settings' });
  await pressButton('Language');
  await pressControl('radio', nativeName);
  return app;
}

it('applies a selected language at once', async () => {
  await selectLanguage('Deutsch');

  expect(screen.getByRole('button', { name: 'Sprache' })).toBeOnTheScreen();
});

it('keeps the selected language after a relaunch', async () => {
  const app = await selectLanguage('Deutsch');

  await app.relaunchApp();

  expect(screen.getByRole('tab', { name: 'Tagebuch' })).toBeOnTheScreen();
});

it('follows a device language that changed in the background', async () => {
  const { services } = await renderApp();

  services.locale.getLanguageTags = () => ['de-AT'];
  await act(async () => services.appState.setForeground(true));

  expect(screen.getByRole('tab', { name: 'Tagebuch' })).toBeOnTheScreen();
});

it('mirrors the layout at once when Arabic is selected', async () => {
  await selectLanguage('العربية');

  expect(getDirection(screen.getByRole('tab', { selected: true }))).toBe('rtl');
});

it.each([
  ['en', 'ltr'],
  ['fa', 'rtl'],
  ['he', 'rtl'],
])('starts %s with the direction %s', async (language, expectedDirection) => {
  await renderApp({ settings: { language } });

  expect(getDirection(screen.getByRole('tab', { selected: true }))).toBe(expectedDirection);
});

it('does not mirror the board in Arabic', async () => {
  await renderApp({ settings: { language: 'ar', isBoardOpen: true } });

  await pressButton(arabicMessages.home.openClock);

  expect(getDirection(getSquare('e4'))).toBe('ltr');
});
