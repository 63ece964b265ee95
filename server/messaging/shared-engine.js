import { SECOND_MS } from "@tare/rules";
import { toRefusal } from "../http/index.js";
import { createSequencer } from "../sequencer/index.js";
import { packEvent } from "./events.js";
import { createQuoteWatch } from "./quote-watch.js";
import { SUBJECTS } from "./subjects.js";

/** Long enough for NATS to restart without costing a reload. */
const CUT_OFF_LIMIT_MS = 3 * SECOND_MS;

/** A sequencer that also takes the commands of fronts or gateways, and sends them its events. */
export function createSharedEngine(context) {
  const { link, log } = context;
  const sequencer = createSequencer(
    context,
    () => link.cutOffForMs() < CUT_OFF_LIMIT_MS,
  );
  const quoteWatch = createQuoteWatch(context, sequencer);

  let servedEpoch = null;
  let stopServing = null;

  function answer({ id, command, claim }, reply) {
    quoteWatch.note(command);

    sequencer.submitClaimed(command, claim).then(
      (result) => link.send(reply, { id, result }),
      (error) =>
        link.send(reply, { id, refusal: { ...toRefusal(error, log) } }),
    );
  }

  sequencer.onCommit((event) => {
    if (event.epoch !== servedEpoch) {
      stopServing?.();
      stopServing = link.listen(SUBJECTS.commands(event.epoch), answer);
      servedEpoch = event.epoch;
    }

    link.send(SUBJECTS.events, packEvent(event));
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
