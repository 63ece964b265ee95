import { connect } from "@nats-io/transport-node";
import { SECOND_MS } from "@tare/rules";
import { createLink } from "./link.js";
import { createPartJoiner, splitIntoParts } from "./parts.js";

const RECONNECT_MS = 250;
const PING_MS = 2 * SECOND_MS;
const PATIENCE_MS = 5 * SECOND_MS;
const WITHOUT_END = -1;
const NO_RESPONDERS = 503;

// The client ignores the login in an address, and takes digits at the start of its password for the port.
function securityOf({ protocol, username, password }) {
  const [user, pass] = [username, password].map(decodeURIComponent);

  return {
    ...(pass ? { user, pass } : { token: user || undefined }),
    ...(protocol === "tls:" && { tls: {} }),
  };
}

/** The link between machines. */
export function createNats({ config, log }) {
  const disconnectListeners = [];
  let connection;
  let prefix;
  let maxPayloadBytes;
  let isConnected = false;
  let lostAtMs = 0;

  function noteConnected() {
    maxPayloadBytes = connection.info.max_payload;
    isConnected = true;
    log.info("NATS connected");
  }

  async function followStatus() {
    for await (const { type } of connection.status()) {
      if (type === "reconnect") noteConnected();
      if (type === "disconnect") {
        isConnected = false;
        lostAtMs = performance.now();
        log.warn("NATS connection lost");
        for (const listener of disconnectListeners) listener();
      }
    }
  }

  const transport = {
    patienceMs: PATIENCE_MS,
    isConnected: () => isConnected,
    cutOffForMs: () => (isConnected ? 0 : performance.now() - lostAtMs),
    onDisconnect: (listener) => disconnectListeners.push(listener),

    publish({ subject, reply, bytes }) {
      if (!isConnected) return;

      const parts = splitIntoParts(bytes, maxPayloadBytes);
      for (const { data, headers } of parts)
        connection.publish(prefix + subject, data, {
          headers,
          reply: reply && prefix + reply,
        });
    },

    subscribe(subject, listener) {
      const join = createPartJoiner();

      function receive(part) {
        if (part.headers?.code === NO_RESPONDERS) return listener({});

        const bytes = join(part);
        const reply = part.reply?.slice(prefix.length);
        return bytes && listener({ bytes, reply });
      }

      const subscription = connection.subscribe(prefix + subject, {
        callback(error, part) {
          try {
            if (error) throw error;
            receive(part);
          } catch (err) {
            log.error({ err, subject }, "NATS message not handled");
          }
        },
      });
      return () => subscription.unsubscribe();
    },

    /** Only processes with the same `exchangeId` hear each other, so a staging copy cannot command the live engine. */
    async start(exchangeId) {
      prefix = `tare.${exchangeId}.`;
      connection = await connect({
        name: "tare",
        servers: config.NATS_URL.map(({ host }) => host),
        ...securityOf(config.NATS_URL[0]),
        noEcho: true,
        pingInterval: PING_MS,
        reconnectTimeWait: RECONNECT_MS,
        maxReconnectAttempts: WITHOUT_END,
        ignoreAuthErrorAbort: true,
      }).catch((cause) => {
        throw new Error(`No connection to NATS: ${cause.message}`, { cause });
      });

      noteConnected();
      followStatus();
    },

    async stop() {
      if (isConnected)
        await connection
          .flush()
          .catch((err) => log.warn({ err }, "Last NATS messages lost"));

      isConnected = false;
      await connection?.close();
    },
  };

  return createLink(transport, log);
}
