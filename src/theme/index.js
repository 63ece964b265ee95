export * from "./metrics";
export * from "./ThemeProvider";
export * from "./typography";
