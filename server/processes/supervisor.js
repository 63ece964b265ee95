import cluster from "node:cluster";
import { setTimeout as delay } from "node:timers/promises";
import { SECOND_MS } from "@tare/rules";
import { connectCalls, endsOf } from "./calls.js";

const RETRY_MS = SECOND_MS;
const PING_MS = 5 * SECOND_MS;

/** Counted and not timed, so that a pause of this process's own ends nobody. */
const MAX_UNANSWERED_PINGS = 6;

// The fronts accept connections themselves. Otherwise each would pass through the engine's thread.
cluster.schedulingPolicy = cluster.SCHED_NONE;

/** A child that has stopped reading, or is far behind, keeps its callers waiting, and its messages pile up here. */
export function killIfFrozen(child, call) {
  let unanswered = 0;

  const timer = setInterval(async () => {
    if (unanswered === MAX_UNANSWERED_PINGS) child.kill("SIGKILL");

    unanswered += 1;
    await call("isReady");
    unanswered -= 1;
  }, PING_MS);

  child.once("exit", () => clearInterval(timer));
}

/**
 * Keeps one child process running: `program`, with that `environment`. Node ends it when this process dies.
 * `createHandlers(ended)` gives what each of its lives may call.
 */
export function supervise(
  context,
  { name, program, environment, newsDelayMs, createHandlers },
) {
  const { channel, log } = context;
  let current = null;
  let hasEverStarted = false;
  let isStopping = false;
  let lives;

  /** Resolves when the process has ended. */
  async function live(onStarted) {
    cluster.setupPrimary({
      exec: program,
      args: [name],
      serialization: "advanced",
    });
    const worker = cluster.fork(environment);
    const child = worker.process;
    const ended = new Promise((resolve) => {
      worker.on("exit", (code, signal) => resolve(signal ?? code));
      worker.on("error", (error) => child.pid ?? resolve(error.code));
    });

    const ends = endsOf(child.pid);
    const { call, close } = connectCalls(
      context,
      { here: ends.parent, there: ends.child },
      {
        ...createHandlers(ended),

        noteStarted(urls) {
          life.hasStarted = true;
          hasEverStarted = true;
          log.info({ child: name, childPid: child.pid }, "Process started");
          killIfFrozen(child, call);
          onStarted(urls);
        },
      },
    );
    const life = { child, call, hasStarted: false };

    current = life;
    if (child.pid) channel.attach(child, newsDelayMs);
    const cause = await ended;
    current = null;
    close();

    return { cause, hasStarted: life.hasStarted };
  }

  async function keepAlive(onStarted, onFailed) {
    while (!isStopping) {
      const { cause, hasStarted } = await live(onStarted);
      if (!hasEverStarted)
        return onFailed(
          new Error(`The process ${name} ended at its start (${cause}).`),
        );

      if (!isStopping)
        log.error({ child: name, cause }, "Process ended; replacing it");
      if (!hasStarted) await delay(RETRY_MS);
    }
    return undefined;
  }

  return {
    /** Resolves with the child's URLs once it has started. */
    start: () =>
      new Promise((resolve, reject) => (lives = keepAlive(resolve, reject))),

    /** Gives undefined while the child is being replaced. */
    call: async (...call) =>
      current?.hasStarted ? current.call(...call) : undefined,

    async stop() {
      isStopping = true;
      current?.child.kill(current.hasStarted ? "SIGTERM" : "SIGKILL");
      await lives;
    },
  };
}
