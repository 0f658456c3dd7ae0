import { html, serializeScriptJson } from './html';

it('escapes each character that can end text or an attribute', () => {
  expect(html`${`<>&"'`}`.markup).toBe('&#60;&#62;&#38;&#34;&#39;');
});

it('escapes a nested template once', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

it('escapes the strings of a list', () => {
  expect(html`${['<', ['>']]}`.markup).toBe('&#60;&#62;');
});

it('renders zero but not null, undefined or false', () => {
  expect(html`${[null, 0, undefined, false]}`.markup).toBe('0');
});

it('serializes JSON without a closing script tag', () => {
  expect(serializeScriptJson(['</script>']).markup).toBe('["\\u003c/script>"]');
});
