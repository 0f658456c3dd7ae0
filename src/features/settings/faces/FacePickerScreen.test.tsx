import { screen, within } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

function getOption(name) {
  return screen.getByRole('radio', { name });
}

it('lists twelve faces', async () => {
  await renderApp({ initialUrl: '/faces' });

  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

it('locks nine faces for a free user', async () => {
  await renderApp({ initialUrl: '/faces' });

  expect(screen.getAllByRole('radio', { name: /, Pro$/ })).toHaveLength(9);
});

it('keeps a selected face after a relaunch', async () => {
  const app = await renderApp({ initialUrl: '/faces' });
  await pressControl('radio', 'Arbiter');

  await app.relaunchApp({ initialUrl: '/faces' });

  expect(getOption('Arbiter')).toBeChecked();
});

it('applies a Pro face for a Pro user', async () => {
  await renderApp({ initialUrl: '/faces', isPro: true });

  await pressControl('radio', 'Ember');

  expect(getOption('Ember')).toBeChecked();
});

it('opens the Paywall for a locked face', async () => {
  const app = await renderApp({ initialUrl: '/faces' });

  await pressControl('radio', 'Ember, Pro');

  expect(app.getPathname()).toBe('/paywall');
});

it('keeps the current face when the Paywall is closed', async () => {
  await renderApp({ initialUrl: '/faces', settings: { faceId: 'daylight' } });
  await pressControl('radio', 'Ember, Pro');

  await pressButton('Close');

  expect(getOption('Daylight')).toBeChecked();
});

it('selects Digital when the stored face is locked', async () => {
  await renderApp({ initialUrl: '/faces', settings: { faceId: 'ember' } });

  expect(getOption('Digital')).toBeChecked();
});

it('counts down in the previews', async () => {
  await renderApp({ initialUrl: '/faces' });

  await advanceTime(2_000);

  const preview = within(getOption('Walnut, Pro'));
  expect(
    preview.getByTestId('clock-digits-3:40', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('the strip in Settings', () => {
  it('applies a face', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressControl('radio', 'Daylight');

    expect(getOption('Daylight')).toBeChecked();
  });

  it('names the active face, which may be scrolled out of view', async () => {
    await renderApp({ initialUrl: '/settings', isPro: true, settings: { faceId: 'hero' } });

    expect(screen.getByRole('button', { name: 'Clock face' })).toHaveAccessibilityValue({
      text: 'Hero · All 12',
    });
  });

  it('opens the picker', async () => {
    const app = await renderApp({ initialUrl: '/settings' });

    await pressButton('Clock face');

    expect(app.getPathname()).toBe('/faces');
  });
});
