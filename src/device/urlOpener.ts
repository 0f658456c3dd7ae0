import type * as WebBrowser from 'expo-web-browser';

import type { Services } from '../services/services';

/** Returns `Services.openUrl`, which uses the system's in-app browser. */
export function createUrlOpener(
  webBrowser: Pick<typeof WebBrowser, 'openBrowserAsync'>,
): Services['openUrl'] {
  return async (url) => {
    await webBrowser.openBrowserAsync(url);
  };
}
