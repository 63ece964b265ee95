export * from "./account";
export * from "./clientState";
export * from "./listings";
export * from "./marketData";
export * from "./useRead";
export * from "./useSavedPassword";
export * from "./useSecondsUntil";
export * from "./useWrite";
