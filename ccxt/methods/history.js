// ccxt's `since`, `until` and `limit` over Tare's pages, which come newest first.

import { BadRequest } from "ccxt";
import { PAGE_SIZE } from "../description.js";

function wholeNumber(value, name, least) {
  if (value === undefined || value === null) return undefined;
  if (Number(value) >= least && Number.isSafeInteger(Math.trunc(value)))
    return Math.trunc(value);

  throw new BadRequest(
    `tare needs ${name} as a number, ${least} or more, not "${value}"`,
  );
}

/** Spot, margin and perpetuals share one account, so the params that choose among them elsewhere choose nothing. */
export function withoutAccountType(params = {}) {
  const { type, subType, marginMode, ...rest } = params;

  return rest;
}

/** What is wanted: times from `from` and before `to`, how many, and the rest of the `query`. ccxt's `until` is inclusive. */
export function spanOf(since, limit, params, usualLimit = PAGE_SIZE) {
  const { until, paginate, ...query } = withoutAccountType(params);
  const last = wholeNumber(until, "until", 0);

  return {
    from: wholeNumber(since, "since", 0),
    to: last === undefined ? undefined : last + 1,
    limit: wholeNumber(limit, "limit", 1) ?? (paginate ? Infinity : usualLimit),
    query,
  };
}

const isoOf = (timeMs) =>
  timeMs === undefined ? undefined : new Date(timeMs).toISOString();

export const timesOf = ({ from, to }) => ({ from: isoOf(from), to: isoOf(to) });

const readPage = (read, span, cursor) =>
  read({ ...span.query, ...timesOf(span), limit: PAGE_SIZE, cursor });

async function* newestPagesFirst(read, span) {
  let page;

  do {
    page = await readPage(read, span, page?.next);
    yield page.items;
  } while (page.next);
}

/** Halves the time until a part fits in a page, so that the start of a long history is found without reading the rest. */
async function* oldestPagesFirst(history, span) {
  const { items, next } = await readPage(history.read, span);
  if (!next) return yield items.reverse();

  const timeOf = (record) => Date.parse(record[history.time]);

  // A filtered page of the ledger may be empty although more follow.
  const edge = items.length > 0 ? timeOf(items.at(-1)) : span.from;
  if (edge <= span.from)
    return yield await readNewest(history, { ...span, limit: Infinity });

  const middle = Math.ceil((span.from + edge) / 2);
  yield* oldestPagesFirst(history, { ...span, to: middle });
  yield* oldestPagesFirst(history, { ...span, from: middle, to: edge + 1 });
  yield items.filter((record) => timeOf(record) > edge).reverse();
}

async function gather(pages, limit, keep = () => true) {
  const records = [];

  for await (const page of pages) {
    for (const record of page.filter(keep)) records.push(record);
    if (records.length >= limit) break;
  }
  return records.slice(0, limit);
}

const readNewest = async ({ read, keep }, span) =>
  (await gather(newestPagesFirst(read, span), span.limit, keep)).reverse();

/**
 * The first records from `span.from` or, without one, the last ones; oldest first. A history is `read(query)`, the name
 * of the `time` by which it is listed, and `keep(record)` if not all are wanted.
 */
export function readHistory(history, span) {
  if (span.from >= span.to) return [];
  if (span.from === undefined || span.limit === Infinity)
    return readNewest(history, span);

  return gather(oldestPagesFirst(history, span), span.limit, history.keep);
}

const createdAtOf = (record) => Date.parse(record.createdAt);

const isCreatedIn = ({ from = 0, to = Infinity }, record) =>
  createdAtOf(record) >= from && createdAtOf(record) < to;

/** The same choice among orders or positions that are at hand. Their ids rise with their age. */
export function pickByCreation(records, span) {
  const sorted = records
    .filter((record) => isCreatedIn(span, record))
    .sort((one, other) => one.id - other.id);

  return span.from === undefined
    ? sorted.slice(-span.limit)
    : sorted.slice(0, span.limit);
}

/** Tare lists orders and positions by when they ended, but ccxt dates them by when they began. */
export async function readEnded({ read, keep = () => true }, span) {
  const found = [];

  for await (const page of newestPagesFirst(read, { ...span, to: undefined })) {
    found.push(...page.filter((each) => isCreatedIn(span, each) && keep(each)));
    if (span.from !== undefined || found.length < span.limit) continue;

    // Whatever is still unread began before this.
    const edge = Date.parse(page.at(-1).updatedAt);
    const certain = found.filter((record) => createdAtOf(record) >= edge);
    if (certain.length >= span.limit) break;
  }

  return pickByCreation(found, span);
}
