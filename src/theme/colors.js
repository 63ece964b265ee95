const common = {
  gold: "#D1AA67",
  up: "#38B781",
  down: "#ED4E4E",
  thumb: "#FFFFFF",

  // Scanners need dark on light in both themes.
  qrInk: "#000000",
  qrPaper: "#FFFFFF",

  avatar: ["#8250F0", "#4F39F6"],
  onAvatar: "#FFFFFF",
  onGold: "#1F2024",

  // One colour for each of ten subaccounts, or for the slices of a chart.
  series: [
    "#D1AA67",
    "#6366F1",
    "#14B8A6",
    "#EC4899",
    "#0EA5E9",
    "#F97316",
    "#A855F7",
    "#84CC16",
    "#A1694B",
    "#8E8E93",
  ],
};

export const lightColors = {
  ...common,

  page: "#FFFFFF",
  pageAlt: "#F5F6F8",
  surface: "#FFFFFF",
  card: "#F7F7F8",
  soft: "#F3F4F6",
  field: "#EAEDF0",
  hairline: "#E5E7EB",
  track: "#D8DBE0",
  outline: "#8A8D94",
  rim: "#0000000A",
  scrim: "#00000066",
  shimmer: ["#FFFFFF00", "#FFFFFFA6", "#FFFFFF00"],

  text: "#0B0B0C",
  muted: "#63666C",
  primary: "#303237",
  onPrimary: "#FFFFFF",

  goldText: "#8A6420",
  goldTint: "#F8F2E8",
  upText: "#117954",
  upTint: "#E7F6F0",
  downText: "#C82C2C",
  downTint: "#FDEDED",
  onDirection: "#FFFFFF",
  warningText: "#9A5406",
  warningTint: "#FFF5EA",

  // An indicator's line, and its figure in the legend.
  plotAmber: "#A66000",
  plotPink: "#C2298A",
  plotViolet: "#6D4AE0",
  plotBlue: "#1D6FD8",
  plotTeal: "#0B7F86",
  plotSlate: "#5B6B7F",

  artLine: "#1F2024",
  artFace: "#FFFFFF",
  artShade: "#E6E8EC",
  artGround: "#1F20240B",
  artGoldFace: "#EBD3A5",
};

export const darkColors = {
  ...common,

  page: "#121214",
  pageAlt: "#121214",
  surface: "#1C1C1E",
  // See-through, so that a card also stands out on a sheet.
  card: "#FFFFFF0B",
  soft: "#2A2A2E",
  field: "#2A2A2E",
  hairline: "#2C2C2E",
  track: "#414146",
  outline: "#76767E",
  rim: "#FFFFFF1A",
  scrim: "#00000099",
  shimmer: ["#FFFFFF00", "#FFFFFF12", "#FFFFFF00"],

  text: "#FFFFFF",
  muted: "#9D9DA6",
  primary: "#FFFFFF",
  onPrimary: "#0B0B0C",

  goldText: "#D1AA67",
  goldTint: "#2F2920",
  upText: "#38B781",
  upTint: "#182C25",
  downText: "#F26B6B",
  downTint: "#371E20",
  onDirection: "#0B0B0C",
  warningText: "#F5B04B",
  warningTint: "#2A2418",

  plotAmber: "#F0B44C",
  plotPink: "#F078C0",
  plotViolet: "#A58BFF",
  plotBlue: "#5AA7FF",
  plotTeal: "#3CC6CE",
  plotSlate: "#A3B1C2",

  artLine: "#DEDEE3",
  artFace: "#303035",
  artShade: "#202023",
  artGround: "#FFFFFF0A",
  artGoldFace: "#EBD3A5",
};
