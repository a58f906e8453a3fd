import { darkColors, lightColors } from './colors';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'primarySoft',
    'violetSoft',
    'highlight',
    'successSoft',
    'dangerSoft',
  ],
  textSecondary: ['background', 'surface', 'highlight', 'border'],
  primary: ['background', 'surface', 'primarySoft'],
  violet: ['surface', 'violetSoft'],
  success: ['background', 'surface'],
  danger: ['background', 'surface', 'dangerSoft'],
  onPrimary: ['primary', 'violet'],
  onGradient: ['gradientStart', 'gradientEnd'],
  ink: ['yellow', 'green'],
};

// The formulas of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hexByte => parseInt(hexByte, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (schemeName, colors) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s a contrast of 4.5 on %j',
    (textColor, backgrounds) => {
      const ratios = backgrounds.map(background =>
        getContrastRatio(colors[textColor], colors[background]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
