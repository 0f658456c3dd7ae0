import type { Page } from '@playwright/test';

// A browser has no system text size. These functions run in the page and read the React tree for
// the values that react-native-web ignores.

/** Sets the `fontScale` of every mounted `useWindowDimensions`. */
function setWindowFontScale(fontScale: number) {
  function updateFiber(fiber) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue?.dispatch && hook.memoizedState?.fontScale) {
        hook.queue.dispatch({ ...hook.memoizedState, fontScale });
      }
    }
    for (let child = fiber.child; child; child = child.sibling) {
      updateFiber(child);
    }
  }

  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  updateFiber(root[containerKey].stateNode.current);
}

/** Scales present and future text elements, and returns a function that restores them. */
function scaleTextElements(fontScale: number) {
  const textSelector = ':is([dir="auto"], [dir="auto"] span):not([data-font-scale])';
  const animations = new Map<Element, Animation>();

  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // Context providers lie between the element and the `Text` or `TextInput` that rendered it.
    let fiber = element[fiberKey].return;
    while (!fiber.type?.render) {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = fiber.memoizedProps;
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  }

  function scaleNewElements() {
    // Nested text goes first, so that it does not inherit a size that is already scaled.
    for (const element of [...document.querySelectorAll(textSelector)].reverse()) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getElementScale(element);
      const style = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      element.setAttribute('data-font-scale', String(scale));
      // A finished animation overrides the inline style without changing it.
      animations.set(element, element.animate(style, { fill: 'forwards' }));
    }
  }

  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewElements();
  return () => {
    observer.disconnect();
    animations.forEach((animation, element) => {
      animation.cancel();
      element.removeAttribute('data-font-scale');
    });
  };
}

/** Scales all text as a phone does at `fontScale`, and returns a function that restores it. */
export async function emulateFontScale(page: Page, fontScale: number) {
  const restoreHandle = await page.evaluateHandle(scaleTextElements, fontScale);
  await page.evaluate(setWindowFontScale, fontScale);
  return async () => {
    await restoreHandle.evaluate((restoreTextElements) => restoreTextElements());
    await page.evaluate(setWindowFontScale, 1);
  };
}
