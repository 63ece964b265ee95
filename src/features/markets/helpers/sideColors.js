export const SIDE_COLORS = { buy: "upText", sell: "downText" };
