import type { ChartDrawing, ChartLabel, ChartShape } from '../graphics/charts/chartDrawing';
import { type Html, html } from './html';
import type { ReportContext } from './reportContext';
import { getCssColor } from './reportStyles';

function buildShapeMarkup({ path, fill, stroke, strokeWidth, dashArray }: ChartShape): Html {
  const style = [
    `fill:${fill ? getCssColor(fill) : 'none'}`,
    stroke && `stroke:${getCssColor(stroke)}`,
    strokeWidth && `stroke-width:${strokeWidth}`,
    dashArray && `stroke-dasharray:${dashArray}`,
  ];
  return html`<path d="${path}" style="${style.filter(Boolean).join(';')}" />`;
}

function buildStripesMarkup({ path }: ChartShape): Html {
  return html`<pattern id="stripes" width="8" height="8" patternUnits="userSpaceOnUse">
      ${buildShapeMarkup({ path: 'M0 0H4L0 4ZM8 0V4L4 8H0Z', fill: 'negativeFill' })}
    </pattern>
    <path d="${path}" fill="url(#stripes)" opacity="0.5" />`;
}

function buildLabelMarkup({ text, x, y, anchor, isStrong }: ChartLabel): Html {
  const weight = isStrong ? 600 : 400;
  return html`<text x="${x}" y="${y}" dy=".35em" text-anchor="${anchor}" font-weight="${weight}">
    ${text}
  </text>`;
}

/** Renders `drawing` as a scalable SVG element. Each target's highlight is a hidden group. */
export function buildChartMarkup(
  { isColorBlind }: ReportContext,
  { width, height, shapes, labels, targets }: ChartDrawing,
  summary: string,
): Html {
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    role="img"
    aria-label="${summary}"
    stroke-linecap="round"
    stroke-linejoin="round"
    font-size="11"
    style="fill:${getCssColor('textMuted')};overflow:visible"
  >
    ${shapes.map((shape) => [
      buildShapeMarkup(shape),
      isColorBlind && shape.isNegative && buildStripesMarkup(shape),
    ])}
    ${targets.map(
      ({ ply, highlight }) =>
        html`<g data-ply="${ply}" display="none">${highlight.map(buildShapeMarkup)}</g>`,
    )}
    ${labels.map(buildLabelMarkup)}
  </svg>`;
}
