import { MAXIMUM_FONT_SCALE } from '@/core/theme/tokens';

import type { Phone } from './phone';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Longer than any of the app's transitions. */
const SETTLE_MILLISECONDS = 350;

/**
 * CSS that enlarges text as a phone's font setting does. A browser does not shrink text to fit, apply a
 * text's own `maxFontSizeMultiplier` or report `fontScale`, from which the statement sizes its columns.
 */
function buildLargeFontCss(scale: number): string {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  return rules
    .filter((rule) => rule instanceof CSSStyleRule && rule.selectorText.startsWith('.r-'))
    .flatMap(({ selectorText, style }) =>
      ['font-size', 'line-height']
        .filter((property) => style.getPropertyValue(property).endsWith('px'))
        .map((property) => `${selectorText}{${property}:calc(${style.getPropertyValue(property)}*${scale})}`),
    )
    .join('');
}

/** Saves the current screen to `screenshots/`: light and dark at both widths, and with the largest font. */
export async function captureScreen({ page }: Phone, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({ colorScheme: 'light' });
  const style = await page.addStyleTag({
    content: await page.evaluate(buildLargeFontCss, MAXIMUM_FONT_SCALE),
  });
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.screenshot({ path: `screenshots/${name}.390.large-font.png` });
  await style.evaluate((element: HTMLElement) => element.remove());
}
