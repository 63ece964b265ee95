export * from "./metrics";
export * from "./ThemeProvider";
export * from "./typography";
export * from "./useIsShortPhone";
