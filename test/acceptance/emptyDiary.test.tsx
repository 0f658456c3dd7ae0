import { screen } from '@testing-library/react-native';

import { pressControl } from '../interactions';
import { renderApp } from '../renderApp';

it('check 1: a fresh install shows the empty-state message in the Diary', async () => {
  await renderApp();

  await pressControl('tab', 'Diary');

  expect(screen.getByText('No games yet — finish a game to see it here.')).toBeOnTheScreen();
});
