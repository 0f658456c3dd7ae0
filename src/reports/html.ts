/** Markup that may be inserted into a document as it is. */
export interface Html {
  readonly markup: string;
}

/** `null`, `undefined` and `false` render nothing. A list renders its items in order. */
export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes each interpolated string, for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}

/** Exempts `markup` from escaping. It must not contain user or translated text. */
export function trustMarkup(markup: string): Html {
  return { markup };
}

/** Serializes `value` as the content of a JSON script element, which no string in it can close. */
export function serializeScriptJson(value: object): Html {
  return { markup: JSON.stringify(value).replaceAll('<', '\\u003c') };
}
