import { DECIMALS, parseUnits, SECOND_MS } from "@tare/rules";
import { z } from "zod";
import { formatJson } from "../formats.js";
import { input } from "../http/index.js";

const TIMEOUT_MS = 10 * SECOND_MS;
const EXCESS_DECIMALS = new RegExp(`(?<=\\.\\d{${DECIMALS}})\\d+$`);

const text = input.text(256).min(1);
const optionalText = (maxLength) =>
  input
    .text(maxLength)
    .nullish()
    .transform((value) => value || null);
const count = z.int32().min(0);

/** Chains count in more decimals than the ledger. The rest stays with the custodian. */
const amount = z
  .string()
  .regex(/^\d{1,20}(\.\d{1,40})?$/, "plain_decimal")
  .transform((value) => parseUnits(value.replace(EXCESS_DECIMALS, "")));

// The sender writes a memo and the custodian a reason. Neither may keep coins from being booked.
const freeText = optionalText(500).catch(null);

export const EventId = text;

export const CustodyEvent = z.discriminatedUnion("type", [
  z.object({
    id: EventId,
    type: z.literal("deposit.updated"),
    data: z.object({
      asset: text,
      network: text,
      address: text,
      memo: freeText,
      txHash: text,
      outputIndex: count,
      amount,
      confirmations: count,
      status: z.enum(["pending", "confirmed", "failed"]),
    }),
  }),
  z.object({
    id: EventId,
    type: z.literal("withdrawal.updated"),
    data: z.object({
      id: text,
      status: z.enum(["processing", "completed", "failed"]),
      txHash: optionalText(256),
      reason: freeText,
    }),
  }),
]);

const Address = z.object({ address: text, memo: optionalText(256) });
const Acceptance = z.object({ status: z.string() });
const EventPage = z.object({
  events: z.array(z.unknown()),
  next: optionalText(256),
});
const Balances = z.object({
  balances: z.record(text, amount),
  cursor: optionalText(256),
});

/** Gives the answer's `status` and `text`, whatever they are. */
export async function askBridge(config, method, path, body) {
  const { CUSTODY_URL, CUSTODY_TOKEN } = config;
  const response = await fetch(`${CUSTODY_URL}${path}`, {
    method,
    body: formatJson(body),
    headers: {
      ...(CUSTODY_TOKEN && { Authorization: `Bearer ${CUSTODY_TOKEN}` }),
      "Content-Type": "application/json",
    },
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });

  const { ok, status } = response;
  return { ok, status, text: await response.text() };
}

/** Nobody's address. The ids are the same each time, so that trying a bridge uses up only a few of a coin's. */
export const trialAddressId = ({ asset, network }, number = 1) =>
  `check-${asset}-${network}-${number}`;

/** The custodian's bridge, as docs/custody.md describes it. A call that throws may still have taken effect. */
export function createCustody(config) {
  async function call(method, path, answerSchema, body) {
    const answer = await askBridge(config, method, path, body);

    if (!answer.ok) {
      const { status } = answer;
      const message = `The custodian answered ${status} to ${method} ${path}`;
      throw Object.assign(new Error(message), { isUnserved: status === 422 });
    }
    return answerSchema.parse(JSON.parse(answer.text));
  }

  let lastTurn = Promise.resolve();

  return {
    /** A comparison with the balances needs the feed to stand still at one event, so the two take turns. */
    inTurn(work) {
      lastTurn = lastTurn.then(work, work);
      return lastTurn;
    },

    putAddress: (id, request) =>
      call("PUT", `/v1/addresses/${id}`, Address, request),
    putWithdrawal: (id, request) =>
      call("PUT", `/v1/withdrawals/${id}`, Acceptance, request),
    getBalances: () => call("GET", "/v1/balances", Balances),

    /** The events come unchecked, so that a malformed one cannot spoil its page. */
    getEvents: (after) =>
      call(
        "GET",
        `/v1/events?after=${encodeURIComponent(after ?? "")}`,
        EventPage,
      ),
  };
}
