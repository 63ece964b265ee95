export * from "./metrics";
export * from "./ThemeProvider";
export * from "./typography";
export * from "./useIsCramped";
export * from "./useIsShortPhone";
