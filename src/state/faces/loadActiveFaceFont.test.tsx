import { isLoaded } from 'expo-font';

import { renderApp } from '../../../test/renderApp';
import { CLOCK_FACES } from '../../faces/faceRegistry';

// expo-font cannot unload a font, so this file holds a single launch.
it("loads only the active face's font at startup", async () => {
  await renderApp({ isPro: true, settings: { faceId: 'ember' } });

  const loadedFaces = CLOCK_FACES.filter(
    ({ labelStyle: { font } }) => font && isLoaded(font.family),
  );

  expect(loadedFaces.map(({ id }) => id)).toEqual(['ember']);
});
