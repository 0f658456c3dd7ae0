import type * as SplashScreen from 'expo-splash-screen';

import type { Services } from '../services/services';

/** Keeps the splash screen visible past the first render. Returns the function that hides it. */
export function retainSplashScreen(
  splashScreen: Pick<typeof SplashScreen, 'hide' | 'preventAutoHideAsync'>,
  logError: Services['logError'],
): Services['hideSplashScreen'] {
  splashScreen.preventAutoHideAsync().catch(logError);
  return splashScreen.hide;
}
