import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const initialUrl = '/settings';

it.each([
  ['Sound', false],
  ['Vibration', false],
  ['Color-blind mode', true],
])('keeps a change of %s across launches', async (name, expectedChecked) => {
  const app = await renderApp({ initialUrl });
  await pressControl('switch', name);

  await app.relaunchApp({ initialUrl });

  expect(screen.getByRole('switch', { name, checked: expectedChecked })).toBeOnTheScreen();
});

it.each([
  ['Clock layout', 'Landscape'],
  ['Theme', 'Dark'],
])('keeps the %s choice across launches', async (name, option) => {
  const app = await renderApp({ initialUrl });
  await pressButton(name);
  await pressControl('radio', option);

  await app.relaunchApp({ initialUrl });

  expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text: option });
});

it('applies the dark theme at once', async () => {
  await renderApp({ initialUrl });
  await pressButton('Theme');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1EFE8' });
});

it('saves a typed low-time threshold', async () => {
  await renderApp({ initialUrl });
  await pressButton('Low-time alert');
  await enterText('Seconds left', '45');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Low-time alert' })).toHaveAccessibilityValue({
    text: '45 s',
  });
});

it('states the allowed range of the low-time threshold', async () => {
  await renderApp({ initialUrl });
  await pressButton('Low-time alert');

  await enterText('Seconds left', '601');

  expect(screen.getByText('Enter a whole number from 0 to 600.')).toBeOnTheScreen();
});

it('starts with the defaults when the stored settings are not JSON', async () => {
  const app = await renderApp({ settings: { sound: false } });
  app.storedItems.set('settings', '{"sound":fal');

  await app.relaunchApp({ initialUrl });

  expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
});

it('reports a setting that could not be stored', async () => {
  const { services } = await renderApp({ initialUrl });
  services.keyValueStore.setItem.mockRejectedValue(new Error('disk full'));

  await pressControl('switch', 'Sound');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
});

it('opens the Paywall when a free user selects voice announcements', async () => {
  const app = await renderApp({ initialUrl });

  await pressButton('Voice announcements');

  expect(app.getPathname()).toBe('/paywall');
});

it('lets a Pro user turn voice announcements on', async () => {
  await renderApp({ initialUrl, isPro: true });

  await pressControl('switch', 'Voice announcements');

  expect(screen.getByRole('switch', { name: 'Voice announcements' })).toBeChecked();
});

it('shows the version on About', async () => {
  await renderApp({ initialUrl });

  await pressButton('About');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it.each([
  ['Inter', /SIL Open Font License/],
  ['chess.js', /Jeff Hlywa/],
])('shows the license of %s', async (name, expectedText) => {
  await renderApp({ initialUrl: '/about' });

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
