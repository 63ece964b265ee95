import { availableParallelism } from "node:os";
import { readConfig } from "../config.js";
import { planLayout } from "./layout.js";

export { runUntilStopped } from "./lifetime.js";

/** What `tare serve` runs: several processes where the machine has the cores for them, and otherwise one. */
export async function createServer(options) {
  const { environment, role, clock } = options;
  const config = readConfig(environment, role);
  const layout = planLayout(config, role, availableParallelism());

  // The engine's process never loads the routes and jobs.
  if (layout) {
    const { createEngineProcess } = await import("./engine-process.js");
    return createEngineProcess({ ...options, config }, layout);
  }

  const { createExchange } = await import("../exchange.js");
  return createExchange({ config, role, clock });
}
