export * from "./metrics";
export * from "./room";
export * from "./ThemeProvider";
export * from "./typography";
