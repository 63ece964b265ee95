import { once } from "node:events";
import { normalizeEmail } from "@tare/rules";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const KEPT_MESSAGES = 5000;

/** An SMTP server on loopback that keeps what it is sent in `messages` and passes nothing on. */
export async function startMailCatcher({
  port = 0,
  messages = [],
  onMessage,
} = {}) {
  async function keep(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream);
    messages.unshift(
      ...envelope.rcptTo.map(({ address }) => ({
        to: normalizeEmail(address),
        subject,
        text,
      })),
    );
    messages.splice(KEPT_MESSAGES);
    onMessage?.(messages[0]);
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, done) => keep(stream, session).then(done, done),
  });

  // A sender that is killed in mid-message must not take the catcher with it.
  smtp.on("error", () => {});
  const listener = smtp.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    port: listener.address().port,

    /** Newest first: all of them, or those to one address. */
    messages: (to) => messages.filter((message) => !to || message.to === to),

    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
