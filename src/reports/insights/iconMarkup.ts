import { type Html, html } from '../html';

const CHECK_PATH = 'M4 12l5 5L20 6';

/** Stroked paths in a view box of 24 units. */
const ICON_PATHS = {
  clean: CHECK_PATH,
  scrambled: 'M14 2L4 14h8l-2 8 10-12h-8z',
  flagged: 'M5 22V3h15l-3 6 3 6H5',
  met: CHECK_PATH,
  missed: 'M6 6l12 12M18 6L6 18',
};

export function buildIcon(name: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
