import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '../tokens';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['text', 'textMuted', 'success', 'warning', 'danger'].map((text) => [text, background]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['text', 'highlight'],
  ['text', 'border'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onInverse', 'surfaceInverse'],
  ['onInverseMuted', 'surfaceInverse'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('has a contrast of 3 for a control border on %s', (name) => {
    expect(getContrastRatio(colors.controlBorder, colors[name])).toBeGreaterThanOrEqual(3);
  });
});
