import { describe, test } from "node:test";
import { expect } from "expect";
import Color from "color";
import { darkColors, lightColors } from "../../src/theme/colors.js";

const TONES = ["neutral", "accent", "info", "success", "warning", "danger"];
const TEXT_COLORS = ["title", "body", "muted"];

// Each background, with the colours drawn on it.
const TEXT_PAIRS = {
  page: [...TEXT_COLORS, ...TONES, "primary"],
  card: [...TEXT_COLORS, ...TONES, "primary"],
  invalidField: [...TEXT_COLORS, "danger"],
  primary: ["onPrimary"],
  hero: ["onHero", "onHeroMuted", "heroSun", "heroRain"],
  badge: ["onHero"],
  viewer: ["onHero"],
  ...Object.fromEntries(
    TONES.map((tone) => [`${tone}Tint`, [tone, ...TEXT_COLORS]]),
  ),
};
const GRAPHIC_PAIRS = {
  card: ["inputBorder", "sun", "badge"],
  page: ["inputBorder"],
  mapLand: ["mapPin"],
  mapPinOutline: ["mapPin", "mapPinSecondary"],
};

function listPairsBelow(minimumRatio, pairs, colors) {
  return Object.entries(pairs)
    .flatMap(([background, foregrounds]) =>
      foregrounds.map((foreground) => {
        // Color(undefined) is black, which would hide a renamed colour.
        expect(Object.keys(colors)).toEqual(
          expect.arrayContaining([foreground, background]),
        );
        return {
          foreground,
          background,
          ratio: Color(colors[foreground]).contrast(Color(colors[background])),
        };
      }),
    )
    .filter(({ ratio }) => ratio < minimumRatio);
}

for (const [name, colors] of Object.entries({
  light: lightColors,
  dark: darkColors,
})) {
  describe(`the ${name} theme`, () => {
    test("text has a contrast of 4.5:1", () => {
      expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
    });

    test("field borders, icons and pins have a contrast of 3:1", () => {
      expect(listPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
    });
  });
}

test("both themes define the same colours", () => {
  expect(Object.keys(darkColors).sort()).toEqual(
    Object.keys(lightColors).sort(),
  );
});
