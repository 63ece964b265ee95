import { hash, timingSafeEqual } from "node:crypto";
import express from "express";
import { getAddress } from "viem/utils";
import { z } from "zod";
import { addressOf } from "../addresses.js";
import { readBalances } from "../balances.js";
import { readEvents } from "../events.js";
import { acceptWithdrawal } from "../withdrawals.js";

const text = z.string().regex(/^\P{C}{0,256}$/u);

const AddressRequest = z.object({ asset: text, network: text });
const WithdrawalRequest = AddressRequest.extend({
  address: text,
  memo: text.nullable().default(null),
  amount: z.string().regex(/^\d{1,20}(\.\d{1,40})?$/),
});

const refusal = (status, message) =>
  Object.assign(new Error(message), { status, expose: true });

function parse(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw refusal(400, z.prettifyError(error));

  return data;
}

const digest = (header = "") => hash("sha256", header, "buffer");

/** The four routes of docs/custody.md. */
export function createApi({ config, db, log, networks }) {
  const expected = digest(`Bearer ${config.token}`);
  const networkOf = (request) =>
    networks.find(({ name }) => name === request.network);

  function requireToken({ headers }, response, next) {
    if (!timingSafeEqual(digest(headers.authorization), expected))
      throw refusal(401, "The token is missing or wrong.");
    next();
  }

  async function putAddress({ params, body }, response) {
    const request = parse(AddressRequest, body);
    const network = networkOf(request);
    if (!network?.assets.has(request.asset))
      throw refusal(
        422,
        "The bridge does not list this asset on this network.",
      );

    const address = await addressOf(db, network, parse(text, params.id));
    if (!address)
      throw refusal(
        503,
        `The signer of ${network.name} has no unused address.`,
      );
    response.json({ address: getAddress(address), memo: null });
  }

  async function putWithdrawal({ params, body }, response) {
    const id = parse(text, params.id);
    const request = parse(WithdrawalRequest, body);

    const state = await acceptWithdrawal(db, networkOf(request), id, request);
    if (!state) throw refusal(409, "Another withdrawal has this id.");
    response.json(state);
  }

  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
  function sendError(error, request, response, next) {
    const { status = 500, expose, message } = error;
    if (status >= 500) log.error({ path: request.path }, message);

    response.status(status).json({ error: expose ? message : "It failed." });
  }

  return express()
    .disable("etag")
    .disable("x-powered-by")
    .use(requireToken, express.json({ limit: "4kb" }))
    .put("/v1/addresses/:id", putAddress)
    .put("/v1/withdrawals/:id", putWithdrawal)
    .get("/v1/events", async ({ query }, response) =>
      response.json(await readEvents(db, parse(text.optional(), query.after))),
    )
    .get("/v1/balances", async (request, response) =>
      response.json(await readBalances(db, networks)),
    )
    .use(sendError);
}
