// The plain WebSocket: one JSON object a frame.

import { Refusal, SECOND_MS } from "@tare/rules";
import { WebSocketServer } from "ws";
import { z } from "zod";
import { parseInput } from "../http/index.js";
import {
  HANDSHAKE_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  MAX_UNSENT_BYTES,
} from "./client.js";

export const PING_MS = 20 * SECOND_MS;

const GATHERED_BYTES = 64 * 1024;
const AS_TEXT = { binary: false };

const GOODBYES = {
  restart: [1012, "Messages may have been lost. Connect again."],
  noRoom: [1013, "Too many sockets are open without a token."],
  signedOut: [4401, "The session or key has ended."],
  tokenTooOld: [4408, "The token was not renewed."],
};

const comesBackExact = (id) =>
  typeof id === "string" || Math.abs(id) <= Number.MAX_SAFE_INTEGER;

const FrameId = z
  .union([z.number(), z.string().max(128)], "frame_id")
  .refine(comesBackExact, "frame_id")
  .nullable()
  .default(null);

const toFrame = (channel, data) => JSON.stringify({ channel, data });
const encode = (channel, message) => Buffer.from(toFrame(channel, message));

function openClient(hub, socket, request) {
  const connection = request.socket;
  const flush = () => connection.uncork();

  function cutOffIfSlow() {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) client.cutOff();
  }

  /** All that a turn of the event loop writes leaves together, such as the answers of one batch. */
  function write(frame) {
    if (!connection.writableCorked) {
      connection.cork();
      process.nextTick(flush);
    }

    socket.send(frame, AS_TEXT);
    if (connection.writableLength > GATHERED_BYTES) flush();
    cutOffIfSlow();
  }

  const client = hub.open(request, {
    reader: socket,
    write,
    encode,
    send: (channel, message) => write(toFrame(channel, message)),
    cutOff: () => socket.terminate(),

    close(cause) {
      flush();
      socket.close(...GOODBYES[cause]);
    },
  });

  // After an error `ws` closes the socket with the code that names it.
  socket.on("error", () => {});
  socket.on("ping", cutOffIfSlow);
  socket.once("close", () => client.noteClosed());

  return client;
}

function cutOffIfSilent(socket, client) {
  let isHeard = true;
  const hear = () => (isHeard = true);

  const timer = setInterval(() => {
    if (isHeard) socket.ping();
    else client.cutOff();
    isHeard = false;
  }, PING_MS);

  socket.on("pong", hear).on("message", hear);
  client.once("end", () => clearInterval(timer));
}

/** Its first frame says whose a socket is. One that sends none is a visitor's. */
function seatIfIdle({ admission }, client) {
  const seat = () =>
    client.isSeated ||
    admission.seat(client).catch(() => client.close("noRoom"));
  const timer = setTimeout(() => client.inTurn(seat), HANDSHAKE_TIMEOUT_MS);

  client.once("end", () => clearTimeout(timer));
}

function parseObject(bytes) {
  try {
    const frame = JSON.parse(bytes);
    if (Object.getPrototypeOf(frame) === Object.prototype) return frame;
  } catch {
    // Refused below.
  }

  throw new Refusal("invalid_request", { case: "frame" });
}

function requestOf(bytes, Frame, { write }) {
  let frame;

  return {
    read() {
      frame = parseObject(bytes);
      return parseInput(Frame, frame);
    },

    answer: (data) =>
      write(JSON.stringify({ id: frame.id ?? null, ok: true, data })),

    refuse(refusal) {
      const { data: id = null } = FrameId.safeParse(frame?.id);
      write(JSON.stringify({ id, ok: false, ...refusal }));
    },
  };
}

/** Gives the function that opens a socket for an upgrade. It refuses any path but its own. */
export function servePlainSocket(hub) {
  // Strict, because a misspelt `key` would otherwise let a repeat trade twice.
  const Frame = z.compile(
    z.strictObject({
      id: FrameId,
      op: z.enum([...hub.operations.keys()]),
      key: z.string().nullish(),
      data: z.unknown().optional(),
    }),
    { strict: true },
  );

  const server = new WebSocketServer({
    noServer: true,
    path: "/ws",
    clientTracking: false,
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: SECOND_MS,
  });

  function serve(socket, request) {
    const client = openClient(hub, socket, request);
    const receive = hub.serveRequests(client);

    cutOffIfSilent(socket, client);
    seatIfIdle(hub, client);
    socket.on("message", (bytes) =>
      receive(requestOf(bytes, Frame, client.link)),
    );
  }

  return (request, connection, head) =>
    server.handleUpgrade(request, connection, head, serve);
}
