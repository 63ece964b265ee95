import { SECOND_MS } from "@tare/rules";
import { io } from "socket.io-client";

import { setConnection } from "../../store";
import { TIMEOUT_MS } from "../api/http";
import { API_URL } from "../config";
import { renewedAccessToken, validAccessToken } from "../session/accessToken";

const MAX_BACKOFF_MS = 30 * SECOND_MS;
const JITTER = 0.25;
const PASSING_REFUSALS = ["unavailable", "rate_limited"];

const channels = new Map();
const messageListeners = new Set();

let socket = null;
let retryTimer = null;
let failures = 0;

/** Resolves once the server has answered for good. */
const ask = (op, data, onAnswer) =>
  new Promise((resolve) => {
    socket.emit(op, data, (answer) => {
      if (answer.ok) onAnswer(answer);

      if (PASSING_REFUSALS.includes(answer.code)) reconnectLater();
      else resolve();
    });
  });

const join = (name) =>
  ask("subscribe", name, () => channels.get(name)?.onJoin?.());

/** Without a socket it does nothing, so the caller asks again in a channel's `onJoin`. */
export function askIfConnected(op, data, onAnswer) {
  if (socket?.connected) ask(op, data, onAnswer);
}

export function disconnect() {
  clearTimeout(retryTimer);
  socket?.off().offAny().disconnect();
  socket = null;

  channels.forEach((channel) => channel.onLeave?.());
  setConnection("isLive", false);
}

/** Gives up on the socket, if there is one, and tries again within 1, 2, 4 … 30 s. */
export function reconnectLater() {
  if (!socket) return;
  disconnect();

  const delayMs = Math.min(2 ** failures * SECOND_MS, MAX_BACKOFF_MS);
  failures += 1;

  // Phones that were dropped together must not all come back together.
  retryTimer = setTimeout(open, delayMs * (1 - JITTER * Math.random()));
}

function open() {
  let token;

  const attempt = io(API_URL, {
    transports: ["websocket"],
    forceNew: true,
    timeout: TIMEOUT_MS,
    // socket.io would not come back after the server closes or refuses a socket.
    reconnection: false,
    auth(sendAuth) {
      validAccessToken().then((accessToken) => {
        token = accessToken;
        sendAuth({ token });
      }, onDrop);
    },
  });

  function onDrop() {
    if (socket === attempt) reconnectLater();
  }

  attempt.on("connect", () => {
    // A server that takes the socket and then refuses its channels is still struggling.
    Promise.all([...channels.keys()].map(join)).then(() => (failures = 0));
    setConnection("isLive", true);
  });

  attempt.on("connect_error", ({ data }) => {
    const wasTokenRefused = token && data?.code === "unauthorized";
    if (wasTokenRefused) renewedAccessToken(token).then(onDrop, onDrop);
    else onDrop();
  });

  attempt.on("disconnect", onDrop);
  attempt.onAny((name, message) => {
    channels.get(name)?.onMessage(message);
    messageListeners.forEach((listener) => listener());
  });
  socket = attempt;
}

/** Opens a new socket at once. */
export function connect() {
  disconnect();
  failures = 0;
  open();
}

/** Without its new token, the server would drop the socket when the old one expires. */
export function authenticate(accessToken) {
  if (socket?.connected) socket.emit("authenticate", accessToken);
}

/**
 * Holds a channel open, across reconnects, until every subscriber has left.
 * Its messages go to one `{ onMessage, onJoin, onLeave }`, the first subscriber's, so each is applied once.
 */
export function subscribe(name, reader) {
  const channel = channels.get(name) ?? { ...reader, subscribers: 0 };
  channels.set(name, channel);

  channel.subscribers += 1;
  if (channel.subscribers === 1 && socket?.connected) join(name);

  return () => {
    channel.subscribers -= 1;
    if (channel.subscribers > 0) return;

    channels.delete(name);
    channel.onLeave?.();
    if (socket?.connected) socket.emit("unsubscribe", name);
  };
}

/** Asks for a channel's first message again. */
export function resubscribe(name) {
  channels.get(name).onLeave?.();
  socket.emit("unsubscribe", name);
  join(name);
}

export function onAnyMessage(listener) {
  messageListeners.add(listener);
  return () => messageListeners.delete(listener);
}
