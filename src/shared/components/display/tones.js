/** The theme's fill and ink for each tone of a tag or notice. */
export const TONES = {
  info: { fill: "soft", ink: "muted" },
  gold: { fill: "goldTint", ink: "goldText" },
  success: { fill: "upTint", ink: "upText" },
  warning: { fill: "warningTint", ink: "warningText" },
  error: { fill: "downTint", ink: "downText" },
  up: { fill: "upText", ink: "onDirection" },
  down: { fill: "downText", ink: "onDirection" },
};
