import { createTheme } from "@mantine/core";
import kebabCase from "lodash/kebabCase.js";

import { darkColors, lightColors } from "../../../src/theme/colors.js";

/** A colour of the app's palette, in whichever theme is on. */
export const color = (name) => `var(--tare-${kebabCase(name)})`;

/** Which of the palette's colours each of Mantine's variables takes. */
const ROLES = {
  "color-body": "surface",
  "color-text": "text",
  "color-bright": "text",
  "color-anchor": "text",
  "color-dimmed": "muted",
  "color-placeholder": "muted",
  "color-error": "downText",
  "color-default-border": "hairline",
  "color-disabled": "soft",
  "color-disabled-color": "muted",
  "primary-color-filled": "primary",
  "primary-color-contrast": "onPrimary",

  // Its parts use grey steps in the light theme, and dark ones in the dark.
  "color-gray-0": "soft",
  "color-gray-1": "field",
  "color-gray-2": "hairline",
  "color-gray-3": "hairline",
  "color-gray-4": "outline",
  "color-dark-0": "text",
  "color-dark-1": "muted",
  "color-dark-4": "track",
  "color-dark-5": "field",
  "color-dark-6": "surface",
  "color-dark-7": "page",
};

const variablesOf = (palette) =>
  Object.fromEntries([
    ...Object.entries(palette).map(([name, value]) => [
      `--tare-${kebabCase(name)}`,
      value,
    ]),
    ...Object.entries(ROLES).map(([variable, name]) => [
      `--mantine-${variable}`,
      palette[name],
    ]),
  ]);

export const resolveVariables = () => ({
  variables: {},
  light: variablesOf(lightColors),
  dark: variablesOf(darkColors),
});

/** The ground and the text of a button, a tag or a notice. */
const VARIANTS = {
  filled: ["primary", "onPrimary"],
  danger: ["downText", "onDirection"],
  light: ["soft", "text"],
  subtle: [null, "muted"],
  good: ["upTint", "upText"],
  bad: ["downTint", "downText"],
  waiting: ["warningTint", "warningText"],
  gold: ["goldTint", "goldText"],
};

function variantColorResolver({ variant }) {
  const [ground, text] = VARIANTS[variant] ?? VARIANTS.light;
  const background = ground ? color(ground) : "transparent";

  return {
    background,
    hover: `color-mix(in srgb, ${background}, ${color(text)} 10%)`,
    color: color(text),
    border: "none",
  };
}

const DEFAULT_PROPS = {
  ActionIcon: { variant: "subtle", radius: "xl" },
  Badge: { variant: "light", radius: "sm" },
  Button: { radius: "xl" },
  Input: { variant: "filled" },
  InputWrapper: {
    inputWrapperOrder: ["label", "input", "description", "error"],
  },
  Loader: { color: "currentColor" },
  Menu: { position: "bottom-end", shadow: "md" },
  Text: { size: "sm" },
};

export const theme = createTheme({
  fontFamily: "Inter, sans-serif",
  fontWeights: { medium: "600", bold: "600" },
  headings: {
    fontWeight: "600",
    sizes: {
      h1: { fontSize: "1.375rem" },
      h2: { fontSize: "1rem" },
      h3: { fontSize: "0.875rem" },
    },
  },
  cursorType: "pointer",
  defaultRadius: "md",
  respectReducedMotion: true,
  variantColorResolver,
  components: Object.fromEntries(
    Object.entries(DEFAULT_PROPS).map(([name, defaultProps]) => [
      name,
      { defaultProps },
    ]),
  ),
});
