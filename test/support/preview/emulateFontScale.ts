import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it refers to nothing outside itself. */
function observeTextStyles(fontScale: number): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      const { style } = element;
      // A scaled length is a `calc()`; React writes plain pixels when the style changes.
      const properties = (['fontSize', 'lineHeight'] as const).filter((property) =>
        style[property].endsWith('px'),
      );
      if (properties.length === 0) continue;

      // react-native-web drops the scaling props, so they are read from the element's ancestors.
      let scale = fontScale;
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
        Fiber | null | undefined;
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier ?? scale) : 1;
      }
      for (const property of properties) style[property] = `calc(${style[property]} * ${scale})`;
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** Multiplies the font size and line height of all text, as a phone's text size setting does. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  if (fontScale !== 1) await page.addInitScript(observeTextStyles, fontScale);
}
