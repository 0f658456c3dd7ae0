import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const BANNER_LABEL = 'Advertisement: upgrade to Pro';

it('check 10: buying lifetime from the locked Ember face applies it and removes the ads', async () => {
  const app = await renderApp();
  expect(screen.getByRole('button', { name: BANNER_LABEL })).toBeOnTheScreen();

  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Ember, Pro');
  expect(app.getPathname()).toBe('/paywall');

  await pressControl('radio', /Lifetime/);
  await pressButton(/Unlock Pro/);
  await pressButton('Done');
  expect(screen.getByRole('radio', { name: 'Ember' })).toBeChecked();

  await pressControl('tab', 'Play');
  expect(screen.queryByRole('button', { name: BANNER_LABEL })).toBeNull();
});
