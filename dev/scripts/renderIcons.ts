import { chromium } from '@playwright/test';

import { buildBrandMarkSvg } from '@/core/theme/brandMark';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/e2e/support/chromium';

const IMAGES = [
  { path: 'assets/icon.png', size: 1024, svg: buildBrandMarkSvg({ cornerRadius: 0 }) },
  // Android masks an adaptive icon to its central two thirds. The same glyph is the monochrome icon.
  {
    path: 'assets/adaptive-icon.png',
    size: 1024,
    svg: buildBrandMarkSvg({ cornerRadius: null, glyphScale: 0.58 }),
  },
  { path: 'assets/mark.png', size: 384, svg: buildBrandMarkSvg() },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { path, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;line-height:0">${svg}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
