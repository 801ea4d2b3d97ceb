import { identityColors, identityTextColor, themeColors } from "@/theme";

// The formulas of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themeColors))("the %s theme", (_themeName, colors) => {
  test.each(["text", "textMuted", "accentText", "positive", "negative"])(
    "%s has a contrast of 4.5 on every background",
    (colorName) => {
      const backgrounds = [colors.background, colors.surface, colors.accentBackground];

      const contrasts = backgrounds.map((background) => getContrast(colors[colorName], background));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("a primary button's label has a contrast of 4.5", () => {
    expect(getContrast(colors.primaryText, colors.primary)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(identityColors)("an initial on %s has a contrast of 4.5", (color) => {
  expect(getContrast(identityTextColor, color)).toBeGreaterThanOrEqual(4.5);
});
