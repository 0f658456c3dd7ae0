import type { Page } from '@playwright/test';

/**
 * Scales all text as a phone does at `fontScale`, and returns a function that restores it. A browser
 * ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React tree.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const styleElement = await page.evaluateHandle((scale) => {
    function getElementScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      const props = element[fiberKey]?.return.memoizedProps ?? {};
      return props.allowFontScaling === false
        ? 1
        : Math.min(scale, props.maxFontSizeMultiplier || scale);
    }

    const rules = [...document.querySelectorAll('[dir], input, textarea')].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const elementScale = getElementScale(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${elementScale}) !important;
        line-height: calc(${lineHeight} * ${elementScale}) !important;
      }`;
    });
    return document.head.appendChild(
      Object.assign(document.createElement('style'), { textContent: rules.join('') }),
    );
  }, fontScale);
  return () => styleElement.evaluate((element) => element.remove());
}
