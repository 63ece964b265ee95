import http from "node:http";
import path from "node:path";
import { notFound } from "@tare/rules";
import { createJsonReader } from "@tare/server/http/body.js";
import { sendRefusal } from "@tare/server/http/errors.js";
import { parseInput, toRefusal } from "@tare/server/http/index.js";
import { listen } from "@tare/server/http/server.js";
import express from "express";
import { ROOT } from "../../scripts/run.js";
import { sandboxRefusal } from "../refusal.js";
import { CONTROL_ROUTES } from "./routes.js";

const readBody = createJsonReader();
const serveFolder = (folder) => express.static(path.resolve(ROOT, folder));

/** The controls ask for no credential, so a page from another site must not reach them through the user's browser. */
function refuseOtherSites({ headers, hostname }, response, next) {
  const isLocal = ["127.0.0.1", "localhost"].includes(hostname);
  const isOwnPage =
    !headers.origin || headers.origin === `http://${headers.host}`;

  if (!isLocal || !isOwnPage)
    throw sandboxRefusal(
      "forbidden",
      "The sandbox takes orders only from its own page and from programs on this computer.",
    );
  next();
}

/** The control routes, and the preview page at `/`. */
export async function startControl(sandbox, port) {
  const site = express().use(refuseOtherSites);

  for (const [method, route, schema, handler] of CONTROL_ROUTES) {
    site[method](route, async (request, response) => {
      const given =
        method === "get" ? request.query : await readBody(request, response);
      response.json(await handler(sandbox, parseInput(schema, given)));
    });
  }

  site
    .use("/assets", serveFolder("assets"))
    // A URL cannot climb above its root, so the page's imports from ../../../rules arrive here.
    .use("/rules", serveFolder("node_modules/@tare/rules"))
    .use(serveFolder("dev/sandbox/preview"))
    .use((request, response, next) => next(notFound("route")))
    // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
    .use((error, request, response, next) =>
      sendRefusal(response, toRefusal(error, sandbox.log), sandbox.clock.now()),
    );

  const server = http.createServer(site);
  return {
    url: await listen(server, "127.0.0.1", port),
    stop: () => server.close().closeAllConnections(),
  };
}
