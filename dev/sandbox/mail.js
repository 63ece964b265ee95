import { startMailCatcher } from "../mail-catcher.js";
import { openMemory } from "./memory.js";

/** A mail catcher that keeps its mail across restarts. */
export function startMail(directory) {
  const { saved, save } = openMemory(directory, "mail");
  const { messages = [] } = saved;

  return startMailCatcher({ messages, onMessage: () => save({ messages }) });
}

/** Resolves once the mail that the exchange has queued so far has arrived. */
export async function catchUpWithMail({ clock, exchange }) {
  const { db, jobs } = exchange.context;
  await jobs.runNow("mail-notices");

  const askedAt = new Date(clock.now());
  const findWaiting = () =>
    db.row("SELECT id FROM mail_outbox WHERE due_at <= $1 LIMIT 1", [askedAt]);

  // A run sends one batch. The last run only waits for a batch that is still on its way.
  while (await findWaiting()) await jobs.runNow("mail");
  await jobs.runNow("mail");
}
