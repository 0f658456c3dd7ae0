// Renders the app icons and the splash image from the white knight. Needs Node 24 and Chromium.
import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config.ts';
import {
  PIECE_ARTWORK,
  PIECE_COLORS,
  PIECE_DETAIL_WIDTH,
  PIECE_OUTLINE,
} from '../src/graphics/pieceArtwork.ts';
import { BRAND_COLORS } from '../src/ui/theme/tokens.ts';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE = 1024;

// Android masks an adaptive icon to a circle of 61% of its width, and a splash image to 67%.
const IMAGES = {
  icon: { scale: 0.88, color: PIECE_COLORS.w.fill, background: BRAND_COLORS.green },
  'adaptive-icon': { scale: 0.58, color: PIECE_COLORS.w.fill, background: 'none' },
  'monochrome-icon': { scale: 0.58, color: '#000000', background: 'none' },
  splash: { scale: 1, color: PIECE_COLORS.w.fill, background: 'none' },
};

/** The outline and the details are cut out of the knight, so the background shows through them. */
function buildIconSvg({ scale, color, background }) {
  const { bodyPaths, detailPath } = PIECE_ARTWORK.n;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" style="display: block">
      <mask id="knight">
        <g transform="translate(50 50) scale(${scale}) translate(-48 -51)" fill="white"
           stroke="black" stroke-width="${PIECE_OUTLINE.width}" stroke-linejoin="round"
           stroke-linecap="round">
          ${bodyPaths.map((path) => `<path d="${path}"/>`).join('')}
          <path d="${detailPath.w}" fill="none" stroke-width="${PIECE_DETAIL_WIDTH}"/>
        </g>
      </mask>
      <rect width="100" height="100" fill="${background}"/>
      <rect width="100" height="100" fill="${color}" mask="url(#knight)"/>
    </svg>`;
}

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, image] of Object.entries(IMAGES)) {
    const outputPath = `${OUTPUT_DIRECTORY}/${name}.png`;
    await page.setContent(`<body style="margin: 0">${buildIconSvg(image)}</body>`);
    await page.screenshot({ path: outputPath, omitBackground: image.background === 'none' });
    console.log(`Wrote ${outputPath}`);
  }
} finally {
  await browser.close();
}
