import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import { isDecimal } from "@tare/rules";
import { createPacer } from "../spare-time.js";

const PRIVATE = {
  "Cache-Control": "no-store",
  "X-Content-Type-Options": "nosniff",
};

const CHUNK_CHARACTERS = 8 * 1024;
const awaitSpareTime = createPacer();

// Where a decimal comma is usual, spreadsheets start a new cell at each semicolon, even between quotes.
const FORMULA_STARTS = /(?<=^|;)(?=[ "]*[=+\-@\t\r＝＋－＠])/g;

// Written without `response.json`, whose content negotiation is a measurable part of an order's cost.
export function sendJson(response, answer = {}) {
  const json = JSON.stringify(answer);
  response.writeHead(200, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": Buffer.byteLength(json),
    ...PRIVATE,
  });
  response.end(json);
}

// csv-stringify's own `escape_formulas` would also turn negative amounts into text.
const defuseFormula = (cell) =>
  isDecimal(cell) ? cell : cell.replace(FORMULA_STARTS, "'");

/** A line by itself would cost each process on its way as much as a whole chunk does. */
async function* inPacedChunks(lines) {
  let chunk = "";

  for await (const line of lines) {
    chunk += line;
    if (chunk.length < CHUNK_CHARACTERS) continue;

    yield chunk;
    chunk = "";
    await awaitSpareTime();
  }
  yield chunk;
}

/** Streams `rows`, an async iterable of objects, at the pace of the reader. */
export async function sendCsv(
  response,
  { filename, columns, rows },
  signal = new AbortController().signal,
) {
  signal.throwIfAborted();
  response.attachment(filename).set(PRIVATE);

  const sent = pipeline(
    rows,
    stringify({ header: true, columns, cast: { string: defuseFormula } }),
    inPacedChunks,
    response,
    { signal },
  );

  // An answer that waits behind another on a dead connection never closes, and its pipeline never ends.
  await Promise.race([sent, once(signal, "abort")]);
}
