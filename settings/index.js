export * from "./fields.js";
export * from "./file.js";
