import { buildLocalization } from '../../test/builders/buildLocalization';

it('isolates a Latin name inside Arabic text', () => {
  expect(buildLocalization('ar').t('result.wins', { name: 'Ana B.' })).toContain(
    '\u2068Ana B.\u2069',
  );
});

it('isolates an Arabic name inside English text', () => {
  expect(buildLocalization('en').t('result.wins', { name: 'عمر' })).toBe('\u2068عمر\u2069 wins');
});

it('leaves a Latin name inside English text unchanged', () => {
  expect(buildLocalization('en').t('result.wins', { name: "O'Neil <b>" })).toBe("O'Neil <b> wins");
});

it.each(['{{name}}', '$t(common.save)', "$& $' $$"])('inserts the name %s as text', (name) => {
  expect(buildLocalization('en').t('result.wins', { name })).toBe(`${name} wins`);
});

it('inserts a name that looks like a later placeholder as text', () => {
  const { t } = buildLocalization('en');

  expect(t('players.mergeTitle', { source: '{{target}}', target: 'Ben' })).toBe(
    'Merge {{target}} into Ben?',
  );
});
