import { type Html, html, trustMarkup } from './html';
import type { ReportContext } from './reportContext';
import { buildBaseStyles } from './reportStyles';

/** Forbids every request, so opening a report never reaches the network. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

interface ReportParts {
  title: string;
  /** The content of `<main>`, a column of cards. */
  body: Html;
  /** Constant CSS, added after the base styles. */
  styles?: string;
  /** Constant JavaScript, run after the body. The report must be complete without it. */
  script?: string;
}

/** Builds one self-contained HTML document. */
export function buildReportDocument(
  context: ReportContext,
  { title, body, styles = '', script }: ReportParts,
): string {
  const styleElement = trustMarkup(`<style>${buildBaseStyles(context)}${styles}</style>`);
  const scriptElement = script !== undefined && trustMarkup(`<script>${script}</script>`);
  return html`<!doctype html>
    <html lang="${context.languageTag}" dir="${context.direction}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <main>${body}</main>
        <footer class="muted">${context.t('common.appName')}</footer>
        ${scriptElement}
      </body>
    </html>`.markup;
}
