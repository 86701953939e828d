import { darkColors, lightColors } from "./colors";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const accents = Object.values(colors.accents);
  const textColors = [colors.text, colors.secondaryText, ...accents.map((accent) => accent.text)];
  const backgrounds = [colors.background, colors.surface, colors.muted, colors.accents.blue.tint];
  return [
    ...textColors.flatMap((text) => backgrounds.map((background) => [text, background])),
    ...accents.map((accent) => [accent.text, accent.tint]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.danger],
    [colors.onBanner, colors.banner],
  ];
}

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])("every %s text and background pair meets WCAG AA contrast", (_scheme, colors) => {
  const failingPairs = listTextPairs(colors).filter((pair) => calculateContrast(...pair) < 4.5);

  expect(failingPairs).toEqual([]);
});
