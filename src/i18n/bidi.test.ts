import { buildLocalization } from '../../test/builders/buildLocalization';
import { isolateText } from './bidi';

it('isolates a Latin name inside Arabic text', () => {
  expect(buildLocalization('ar').t('result.wins', { name: 'Ana B.' })).toContain(
    '\u2066Ana B.\u2069',
  );
});

it('isolates an Arabic name inside English text', () => {
  expect(buildLocalization('en').t('result.wins', { name: 'عمر' })).toBe('\u2067عمر\u2069 wins');
});

it('takes the direction from a first letter inside a nested isolate', () => {
  const label = '\u2067سريع\u2069 \u206610+5\u2069';

  expect(isolateText(label, 'rtl')).toBe(`\u2067${label}\u2069`);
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
