import { THEMES } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(THEMES))(
  'every text of the $colorScheme theme has a contrast of 4.5',
  ({ colors, tones }) => {
    const textColors = [
      colors.text,
      colors.muted,
      colors.primary,
      ...Object.values(tones).map(({ text }) => text),
    ];
    const pairs = [
      ...textColors.flatMap((color) =>
        [colors.background, colors.card, colors.onPrimary].map((surface) => [color, surface]),
      ),
      ...Object.values(tones).map(({ text, fill }) => [text, fill]),
    ];
    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  },
);
