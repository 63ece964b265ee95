export const HAIRLINE = 1;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.35;
export const MOTION_MS = 200;

export const gutter = { form: 20, list: 16, trade: 12 };

export const radius = {
  tag: 4,
  chip: 8,
  field: 10,
  card: 12,
  panel: 16,
  sheet: 20,
  pill: 999,
};
