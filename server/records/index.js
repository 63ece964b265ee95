export { presenterOf } from "./presenting.js";
export {
  parsers,
  readRows,
  selectByIds,
  selectRecords,
  toParameter,
} from "./reading.js";
export { TABLES } from "./tables.js";
export { amount, day, id, ID_PATTERN, time, unwrap, uuid } from "./types.js";
export { storeRecords, writeSql, writeValues } from "./writing.js";
