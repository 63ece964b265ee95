import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { notFound } from "@tare/rules";
import express from "express";

const FOLDER = path.join(import.meta.dirname, "../console-dist");
const NONCE_BYTES = 16;

const NOTHING_ELSE =
  "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const HEADERS = {
  "Content-Security-Policy": NOTHING_ELSE,
  "Cross-Origin-Resource-Policy": "same-origin",
  "Referrer-Policy": "same-origin",
  "X-Content-Type-Options": "nosniff",
};

// Only styles get the nonce, so no inline script can run. Identity photos are `data:` images, which have no address
// that a browser could cache, or open as a page of this origin.
const pagePolicy = (nonce) =>
  [
    NOTHING_ELSE,
    "script-src 'self'",
    "require-trusted-types-for 'script'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "connect-src 'self'",
  ].join("; ");

const readPage = () =>
  readFile(path.join(FOLDER, "index.html"), "utf8").catch((error) => {
    throw error.code === "ENOENT" ? notFound("console") : error;
  });

async function sendPage(request, response) {
  const page = await readPage();
  const nonce = randomBytes(NONCE_BYTES).toString("base64");

  response
    .set("Content-Security-Policy", pagePolicy(nonce))
    .set("Cache-Control", "no-store")
    .send(page.replace("STYLE_NONCE", nonce));
}

/** The operators' console, as `console/build.js` made it. Every address under `/console/` is its one page. */
export const consolePages = () =>
  express
    .Router()
    .get("/", (request, response) => response.redirect("/console/"))
    .use("/console", (request, response, next) => {
      response.set(HEADERS);
      next();
    })
    .use("/console/files", express.static(FOLDER, { index: false }))
    .get(/^\/console(?:$|\/(?!files\/))/, sendPage);
