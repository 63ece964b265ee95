import { darkColors, lightColors } from "../src/theme/colors";

const GROUNDS = ["page", "pageAlt", "surface", "card", "soft", "field"];
const INKS = ["text", "muted", "goldText", "upText", "downText", "warningText"];
const TINTED = ["gold", "up", "down", "warning"];

const TEXT_ON_GROUND = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...TINTED.flatMap((hue) =>
    [`${hue}Text`, "text", "muted"].map((ink) => [ink, `${hue}Tint`]),
  ),
  ["onPrimary", "primary"],
  ["onDirection", "upText"],
  ["onDirection", "downText"],
  ["onGold", "gold"],
];

const channelsOf = (hex) =>
  hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG's relative luminance, of a colour laid over `backdrop`. */
function luminance(hex, backdrop) {
  const channels = channelsOf(hex);
  const alpha = channels[3] ?? 1;

  const [red, green, blue] = channelsOf(backdrop)
    .map((behind, index) => channels[index] * alpha + behind * (1 - alpha))
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test("keeps all text at 4.5:1 on its ground", () => {
    const pairs = [
      ...TEXT_ON_GROUND.map((names) => names.map((name) => colors[name])),
      ...colors.avatar.map((ground) => [colors.onAvatar, ground]),
    ];

    const tooFaint = pairs.filter((pair) => {
      const levels = pair.map((hex) => luminance(hex, colors.surface) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });

    expect(tooFaint).toEqual([]);
  });
});

test("both themes name the same colours", () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
