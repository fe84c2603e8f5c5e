import { expect, test } from "vitest";
import { colors } from "./colors";
import { surfaces, tones } from "./palettes";

/** WCAG 2.2, "relative luminance". */
function luminance(hex) {
  const [red, green, blue] = hex.match(/[0-9A-F]{2}/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [light, dark] = [luminance(one), luminance(other)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

const inksOn = (name, inks, fill) => Object.entries(inks).map(([ink, color]) => [`${ink} on ${name}`, color, fill]);

const textPairs = [
  ...Object.entries(surfaces).flatMap(([name, { fill, inset, inks }]) => [
    ...inksOn(name, inks, fill),
    ...inksOn(`the inset of ${name}`, inks, inset),
  ]),
  ...inksOn("a selected row", surfaces.card.inks, colors.selected),
  ...Object.entries(tones).map(([name, { ink, fill }]) => [`the ${name} tone`, ink, fill]),
];

const markPairs = [
  ...Object.entries(surfaces).map(([name, { inks, track }]) => [`a bar on ${name}`, inks.brand, track]),
  ["an outline on the page", colors.outline, colors.page],
  ["an outline on a card", colors.outline, colors.card],
];

test("the formula gives WCAG's known ratios", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

test.each(textPairs)("text stays readable: %s", (_name, ink, fill) => {
  expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
});

test.each(markPairs)("a control stays visible: %s", (_name, mark, ground) => {
  expect(contrast(mark, ground)).toBeGreaterThanOrEqual(3);
});
