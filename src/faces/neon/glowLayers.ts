const LAYER_WIDTHS = [46, 39, 32, 26, 20, 15, 11, 7];

/**
 * Translucent strokes, widest first, that add up to a glow. They replace an SVG blur filter, which
 * phones compute on an offscreen bitmap at every redraw.
 */
export const GLOW_LAYERS = LAYER_WIDTHS.map((strokeWidth) => ({
  strokeWidth,
  strokeOpacity: 2.2 / strokeWidth - 0.025,
}));
