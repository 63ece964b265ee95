import { SECOND_MS } from "@tare/rules";
import { toRefusal } from "../http/index.js";
import { createSequencer } from "../sequencer/index.js";
import { createQuoteWatch } from "./quote-watch.js";
import { SUBJECTS } from "./subjects.js";

/** Long enough for NATS to restart without costing a reload. */
const CUT_OFF_LIMIT_MS = 3 * SECOND_MS;

/** A sequencer that also takes the gateways' commands, and sends them its events. */
export function createSharedEngine(context) {
  const { nats, log } = context;
  const sequencer = createSequencer(
    context,
    () => nats.cutOffForMs() < CUT_OFF_LIMIT_MS,
  );
  const quoteWatch = createQuoteWatch(context, sequencer);

  let servedEpoch = null;
  let stopServing = null;

  async function answer({ command, options }, { reply }) {
    quoteWatch.note(command);

    try {
      nats.send(reply, { result: await sequencer.submit(command, options) });
    } catch (error) {
      nats.send(reply, { refusal: toRefusal(error, log).toJSON() });
    }
  }

  // An event leaves before its answers, so a gateway's view is current by the time that it answers a caller.
  sequencer.onCommit((event) => {
    if (event.epoch !== servedEpoch) {
      stopServing?.();
      stopServing = nats.listen(SUBJECTS.commands(event.epoch), answer);
      servedEpoch = event.epoch;
    }

    nats.send(SUBJECTS.events, event);
  });

  return {
    ...sequencer,

    async start() {
      await sequencer.start();
      quoteWatch.start();
    },

    async stop() {
      quoteWatch.stop();
      await sequencer.stop();
    },
  };
}
