const NativePluralRules = Intl.PluralRules;
let buildLocalization;

// Hermes has no Intl.PluralRules, so it is removed before the i18n modules load.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ buildLocalization } = jest.requireActual('../../test/builders/buildLocalization'));
});

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

it('runs without the native plural rules', () => {
  expect(new Intl.PluralRules('ru')).not.toBeInstanceOf(NativePluralRules);
});

it.each([
  ['ru', 1, '1 партия'],
  ['ru', 3, '3 партии'],
  ['ru', 11, '11 партий'],
  ['ru', 21, '21 партия'],
  ['pl', 1, '1 partia'],
  ['pl', 22, '22 partie'],
  ['pl', 12, '12 partii'],
  ['pl', 21, '21 partii'],
])('selects the %s form for %i games', (tag, count, expectedText) => {
  expect(buildLocalization(tag).t('chess.gameCount', { count })).toBe(expectedText);
});

it.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
  [1_003, 'few'],
])('selects the ar form for %i games: %s', (count, expectedCategory) => {
  const { t } = buildLocalization('ar');

  const { exactUsedKey } = t('chess.gameCount', { count, returnDetails: true });

  expect(exactUsedKey).toBe(`chess.gameCount_${expectedCategory}`);
});
