import { readAdminConfig } from "../../config.js";
import { print } from "../print.js";
import { createAdminApi } from "./client.js";

/** Makes a command's action of `call(api, ...arguments, options)`, and prints what that gives. */
export const callExchange = (call) =>
  async function (...given) {
    const api = createAdminApi(readAdminConfig(process.env));
    print(await call(api, ...given), this);
  };

export const withPaging = (command) =>
  command
    .option("--limit <count>", "rows to show, at most 200")
    .option("--cursor <cursor>", "where the last page ended");
