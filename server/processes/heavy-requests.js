// An export or an upload keeps a thread busy for long stretches. So a front only admits it, and passes its bytes to and
// from the jobs' process, where no order waits. This file has both ends of that.

import { once } from "node:events";
import http from "node:http";
import { pipeline } from "node:stream/promises";
import { Refusal } from "@tare/rules";
import { createBodyPacer } from "../http/body.js";
import { addressOf } from "../http/index.js";
import { cutOffWhenStalled } from "../http/pace.js";
import { createPlaceTaker } from "../http/places.js";
import { createRateLimits } from "../http/rate-limits.js";
import { createApiServer, drain, listen } from "../http/server.js";

const LOOPBACK = "127.0.0.1";

const pacedBodyOf = createBodyPacer();

/** It checks each token again, but counts nothing that the front has counted. */
export function createHeavyServer({ routes, context }) {
  const config = { ...context.config, PROXY_HOPS: 1, RATE_LIMITS: "off" };
  const server = createApiServer(
    routes.filter(({ atOnce }) => atOnce),
    {
      ...context,
      config,
      rateLimits: createRateLimits({ config }),
      takePlace: createPlaceTaker(),
    },
  );

  return {
    port: () => server.address()?.port,
    start: () => listen(server, LOOPBACK, 0),
    stop: () => drain(server),
  };
}

async function relay(context, port, request, response, signal) {
  const { connection, expect, upgrade, ...headers } = request.headers;
  const passed = http.request({
    host: LOOPBACK,
    port,
    method: request.method,
    path: request.url,
    headers: { ...headers, "x-forwarded-for": addressOf(context, request) },
    signal,
  });
  const body = pacedBodyOf(request);

  // Once there is an answer, it is the answer that fails.
  body.pipe(passed).on("error", () => {});
  const [answer] = await once(passed, "response");

  for (const name of ["connection", "keep-alive", "transfer-encoding"])
    delete answer.headers[name];
  response.writeHead(answer.statusCode, answer.headers);

  // An answer that waits behind another on a dead connection never closes.
  await Promise.race([
    pipeline(answer, response, { signal }),
    once(signal, "abort"),
  ]);

  // A refusal may come before the whole body, whose rest nobody needs.
  if (!passed.writableEnded) {
    body.unpipe(passed).resume();
    passed.destroy();
  }
}

/** A front's `context.passOn`. `findPort()` gives nothing while the jobs' process is being replaced. */
export const passingOnTo =
  (findPort) => async (context, request, response, signal) => {
    const port = await findPort();
    if (!port) throw new Refusal("unavailable");
    signal.throwIfAborted();

    return relay(context, port, request, response, signal).finally(
      cutOffWhenStalled(request, response),
    );
  };
