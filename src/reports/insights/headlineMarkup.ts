import { type Html, html } from '../html';
import type { Headline } from './insightContent';

export function buildHeadline({ title, detail }: Headline): Html {
  return html`<header>
    <h3 class="serif">${title}</h3>
    ${detail !== '' && html`<p class="muted">${detail}</p>`}
  </header>`;
}
