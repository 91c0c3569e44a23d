import { COLORS } from "../colors";

const TEXT_COLORS = ["ink", "muted", "accent", "azulejo", "positive", "negative"] as const;

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g)!.map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))("the %s theme", (_name, colors) => {
  test.each(TEXT_COLORS)("%s reaches a contrast of 4.5 on page and card", (colorName) => {
    expect(getContrast(colors[colorName], colors.page)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(colors[colorName], colors.card)).toBeGreaterThanOrEqual(4.5);
  });
});
