// Requests and answers on `/ws`. Connecting, its backoff and the heartbeat are ccxt's.

import { NetworkError, RequestTimeout } from "ccxt";
import { errorOf } from "../errors.js";
import { inTime } from "./in-time.js";
import { writeOnce } from "./outcomes.js";

const OPENED = "opened";

const ignore = () => {};
const answerTo = (id) => `answer:${id}`;

export async function openSocket(exchange) {
  const url = exchange.urls.api.ws;
  if (exchange.clients[url]?.isConnected) return exchange.clients[url];

  // Without it ccxt refuses a `ws://` address.
  await exchange.loadHttpProxyAgent();
  return exchange.watch(url, OPENED, undefined, OPENED);
}

/** A client that has ended settles nothing more, so nobody may begin to wait on it. */
export function requireOpen(exchange, client) {
  if (exchange.clients[client.url] !== client)
    throw client.error ?? new NetworkError("tare closed the connection");
}

export async function ask(exchange, client, request) {
  requireOpen(exchange, client);

  const id = (client.lastRequestId = (client.lastRequestId ?? 0) + 1);
  const answer = client.future(answerTo(id));

  // Only a socket that is closing cannot send, and its end fails the answer.
  client.send({ id, ...request }).catch(ignore);

  try {
    return await inTime(exchange, answer);
  } catch (error) {
    if (error instanceof RequestTimeout && !client.error) {
      client.onError(error);
      client.connection.terminate();
    }
    throw error;
  }
}

function showToken(exchange, client, token) {
  if (client.shownToken !== token) {
    client.shownToken = token;
    client.signedIn = ask(exchange, client, {
      op: "authenticate",
      data: token,
    });
    client.signedIn.catch(() => (client.shownToken = null));
  }

  return client.signedIn;
}

export const askSignedIn = (exchange, client, request) =>
  exchange.tokens.use(async (token) => {
    await showToken(exchange, client, token);

    return ask(exchange, client, request);
  });

export const socketMethods = {
  /** Any operation, such as a provider's `quote`. It is sent once, and is not throttled. */
  async requestWs(op, data, key) {
    return askSignedIn(this, await openSocket(this), { op, key, data });
  },

  /** Orders count against the same limit here as over REST. */
  writeWs(op, { idempotencyKey, ...data }) {
    const send = async (key) => {
      if (this.enableRateLimit) await this.throttle();

      return this.requestWs(op, data, key);
    };

    return writeOnce(this, send, idempotencyKey);
  },

  onConnected(client) {
    // ccxt still dials a client that was closed during its backoff.
    if (client.error) client.close();
    else client.resolve(client, OPENED);
  },

  /** ccxt calls this at each heartbeat, and sends a ping frame since it gives nothing. A failed renewal waits for the next. */
  ping(client) {
    if (client.signedIn)
      this.tokens.use((token) => showToken(this, client, token)).catch(ignore);
  },

  handleMessage(client, { channel, data, id, ok, ...refusal }) {
    if (channel) client.subscriptions[channel]?.receive(data);
    else if (ok) client.resolve(data, answerTo(id));
    else client.reject(errorOf(this, refusal), answerTo(id));
  },
};
