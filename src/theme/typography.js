// iOS finds a font by its PostScript name and Android by its file name, so the two are kept equal.
// These copies of Inter have an empty `calt` feature: it would draw the "1x7" of an address as "1×7",
// and React Native cannot switch it off.
export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

/** Text follows the system's size up to this factor, past which prices no longer fit their columns. */
export const MAX_FONT_SCALE = 1.5;

const style = (fontSize, lineHeight, fontFamily) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const textStyles = {
  display: style(26, 32, fonts.semibold),
  hero: style(20, 26, fonts.bold),
  title: style(18, 24, fonts.semibold),
  subtitle: style(16, 22, fonts.semibold),
  row: style(15, 20, fonts.medium),
  body: style(14, 20, fonts.regular),
  label: style(13, 18, fonts.regular),
  caption: style(12, 16, fonts.regular),
  micro: style(11, 14, fonts.medium),
};
