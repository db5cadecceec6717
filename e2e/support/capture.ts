import type { Phone } from './phone';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Longer than any of the app's transitions. */
const SETTLE_MILLISECONDS = 350;

/** Saves the current screen to `screenshots/`, in light and dark and at both widths. */
export async function captureScreen({ page }: Phone, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize(VIEWPORTS[0]!);
  await page.emulateMedia({ colorScheme: 'light' });
}
