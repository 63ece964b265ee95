// The reference at /docs: Swagger UI, with every file served from here.

import { createRequire } from "node:module";
import express from "express";
import { addressOf } from "../address.js";
import { spendRequest } from "../rate-limits.js";

const require = createRequire(import.meta.url);

const FILES = {
  "/": require.resolve("./page.html"),
  "/page.css": require.resolve("./page.css"),
  "/page.js": require.resolve("./page.js"),
  "/viewer.css": require.resolve("swagger-ui-dist/swagger-ui.css"),
  "/viewer.js": require.resolve("swagger-ui-dist/swagger-ui-bundle.js"),
};

// Readers paste their tokens into this page.
const HEADERS = {
  "Content-Security-Policy":
    "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  "X-Content-Type-Options": "nosniff",
};

export function referencePages(context) {
  const pages = express.Router();

  for (const [path, file] of Object.entries(FILES)) {
    pages.get(path, async (request, response) => {
      await spendRequest(
        context.rateLimits,
        response,
        "address",
        addressOf(context, request),
      );

      // Tare may be installed below a folder such as ~/.local.
      response.sendFile(file, { headers: HEADERS, dotfiles: "allow" });
    });
  }

  return pages;
}
