import { Readable } from "node:stream";
import { promisify } from "node:util";
import { Refusal } from "@tare/rules";
import express from "express";
import { createPacer } from "../spare-time.js";
import { cutOffWhenStalled } from "./pace.js";

const USUAL_BODY_BYTES = 64 * 1024;
const MAX_DEPTH = 8;
const PIECE_BYTES = 256 * 1024;

export const mayBeLarge = ({ headers }) =>
  headers["content-length"] > USUAL_BODY_BYTES ||
  "transfer-encoding" in headers;

async function* readInPieces(request, awaitSpareTime) {
  let bytes = 0;

  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    yield chunk;
    bytes += chunk.length;
    if (bytes < PIECE_BYTES) continue;

    bytes = 0;
    await awaitSpareTime();
  }
}

/** Gives a function that makes a request's body a stream that flows in spare time. If its caller hangs up, it only stops. */
export function createBodyPacer() {
  const awaitSpareTime = createPacer();

  return (request) =>
    Readable.from(readInPieces(request, awaitSpareTime)).on("error", () => {});
}

function isDeeperThan(depth, value) {
  if (typeof value !== "object" || value === null) return false;
  return (
    depth === 0 ||
    Object.values(value).some((child) => isDeeperThan(depth - 1, child))
  );
}

export function requireShallow(value) {
  if (isDeeperThan(MAX_DEPTH, value))
    throw new Refusal("invalid_request", {
      case: "too_deep",
      limit: MAX_DEPTH,
    });
}

function createReader(createParser, maxBytes = USUAL_BODY_BYTES) {
  // Every body is JSON and no cookie carries authority, so the Content-Type header decides nothing.
  const parse = promisify(
    createParser({ limit: maxBytes, inflate: false, type: () => true }),
  );

  const tooLarge = () =>
    new Refusal("too_large", { limitKb: Math.floor(maxBytes / 1024) });

  function refuse(error) {
    throw error.type === "entity.too.large"
      ? tooLarge()
      : new Refusal("invalid_request", { case: "not_json" });
  }

  return (request, response) => {
    const length = request.headers["content-length"];

    // The parser would first take the whole body, as fast as it comes.
    if (length > maxBytes) throw tooLarge();

    // Nearly every body comes with its headers, and a timer for each would show in an order's cost.
    const hasArrived = request.readableLength >= length;
    const reading = parse(request, response).catch(refuse);

    return hasArrived
      ? reading
      : reading.finally(cutOffWhenStalled(request, response));
  };
}

export function createJsonReader(maxBytes) {
  const read = createReader(express.json, maxBytes);

  return async (request, response) => {
    await read(request, response);
    requireShallow(request.body);

    return request.body ?? {};
  };
}

const readBytes = createReader(express.raw);

/** What a signature covers: the headers and the exact bytes. */
export async function readSignedParts(request, response) {
  await readBytes(request, response);
  return { headers: request.headers, rawBody: request.body ?? Buffer.alloc(0) };
}
