import { send } from "./http";

let offsetMs = 0;

/** The exchange's time in milliseconds. A phone's own clock can be days out. */
export const serverNow = () => Date.now() + offsetMs;

export async function syncServerTime() {
  try {
    const { now } = await send("GET", "/time");
    offsetMs = Date.parse(now) - Date.now();
  } catch {
    // The last offset stands until the next connection asks again.
  }
}
