import { retainSplashScreen } from './splashScreen';

function createFakeSplashScreen() {
  return { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() };
}

it('prevents the automatic hiding synchronously', () => {
  const splashScreen = createFakeSplashScreen();

  retainSplashScreen(splashScreen, jest.fn());

  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

it('hides the splash screen through the returned function', () => {
  const splashScreen = createFakeSplashScreen();
  const hideSplashScreen = retainSplashScreen(splashScreen, jest.fn());

  hideSplashScreen();

  expect(splashScreen.hide).toHaveBeenCalledTimes(1);
});
