import path from 'node:path';

import { isLoaded } from 'expo-font';

import { renderApp } from '../../test/renderApp';
import { CLOCK_FACES } from '../faces/faceRegistry';

// Neither a module nor a font can be unloaded, so this file holds a single launch.
beforeAll(() => renderApp({ isPro: true, settings: { faceId: 'ember', language: 'de' } }));

it('evaluates only the active locale and English', () => {
  const localeDirectory = path.dirname(require.resolve('../i18n/locales/en.json'));

  const localeFileNames = Object.keys(require.cache)
    .filter((modulePath) => path.dirname(modulePath) === localeDirectory)
    .map((modulePath) => path.basename(modulePath));

  expect(localeFileNames.sort()).toEqual(['de.json', 'en.json']);
});

it("loads only the active face's font", () => {
  const loadedFaces = CLOCK_FACES.filter(
    ({ labelStyle: { font } }) => font && isLoaded(font.family),
  );

  expect(loadedFaces.map(({ id }) => id)).toEqual(['ember']);
});

it('does not evaluate the opening table', () => {
  const tablePath = require.resolve('../domain/openings/openings.generated.json');

  expect(Object.keys(require.cache)).not.toContain(tablePath);
});
