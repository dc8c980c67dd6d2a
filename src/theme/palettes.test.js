import palettes from './palettes.json';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_TOKENS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [token, background]),
  ),
  ['accent', 'tint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ...['primary', 'dangerFill', 'gradientStart', 'gradientEnd', 'camera'].map((background) => [
    'onDark',
    background,
  ]),
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio as WCAG 2 defines it. */
function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes define the same tokens', () => {
  expect(Object.keys(palettes.indigo)).toEqual(Object.keys(palettes.light));
});

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)('has a text contrast of 4.5:1 for %s on %s', (token, background) => {
    const actualRatio = getContrastRatio(colors[token], colors[background]);
    expect(actualRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['text', 'accent'])('has a contrast of 4.5:1 for the Indigo %s on a toast', (token) => {
    const actualRatio = getContrastRatio(palettes.indigo[token], colors.toast);
    expect(actualRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['control', 'primary'])('has a contrast of 3:1 for %s on surface', (token) => {
    const actualRatio = getContrastRatio(colors[token], colors.surface);
    expect(actualRatio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
