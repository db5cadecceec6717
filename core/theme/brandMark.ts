import { THEMES } from './tokens';

const BRAND_COLOR = THEMES.light.colors.primary;

/** The letter و of وصلت, whose tail turns up into a tick. Drawn in a 100 × 100 box. */
const GLYPH_PATH = 'M69 47H59.5A13.5 13.5 0 1 1 73 33.5V43Q73 52.5 66 59L46 77L26 57';

interface BrandMarkOptions {
  /** Null draws the glyph alone. */
  cornerRadius?: number | null;
  /** The glyph's size relative to the tile. */
  glyphScale?: number;
}

/** The app's mark as SVG. The icons, the splash image and the printed statement all come from it. */
export function buildBrandMarkSvg({ cornerRadius = 24, glyphScale = 0.84 }: BrandMarkOptions = {}): string {
  const tile =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${tile}` +
    `<path d="${GLYPH_PATH}" transform="translate(50 50) scale(${glyphScale}) translate(-50 -48.5)" fill="none" ` +
    `stroke="${THEMES.light.colors.onPrimary}" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}
