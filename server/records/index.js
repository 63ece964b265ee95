export { presenterOf } from "./presenting.js";
export { readRows, selectByIds, selectRecords } from "./reading.js";
export { TABLES } from "./tables.js";
export { amount, day, derive, id, time, uuid } from "./types.js";
export { storeRecords, writeSql, writeValues } from "./writing.js";
