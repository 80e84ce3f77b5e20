import { COLORS } from '../../src/theme/colors';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'positive', 'negative', 'info', 'warning'];
const SURFACES = ['background', 'barBackground', 'surface', 'surfaceRaised'];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'])('the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  it.each(TEXT_COLORS)('gives %s at least 4.5:1 on every surface', (textColor) => {
    const contrasts = SURFACES.map((surface) => calculateContrast(colors[textColor], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives a destructive button at least 4.5:1', () => {
    expect(calculateContrast(colors.negative, colors.negativeSurface)).toBeGreaterThanOrEqual(4.5);
  });
});
