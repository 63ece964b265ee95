import {
  formatUnits,
  multiplyDown,
  parseUnits,
  roundUpTo,
} from "../../../rules/decimal.js";
import { readAmount } from "../../../rules/input/amount.js";
import { MINUTE_MS } from "../../../rules/time.js";
import { callControl } from "./control.js";
import { copyButton, row } from "./elements.js";

const CENT = parseUnits("0.01");

function typedAmount({ value }) {
  const { units, problem } = readAmount(value);
  if (problem)
    throw new Error(
      "Enter a number such as 1800 or 0.5, with at most 8 decimals.",
    );

  return formatUnits(units);
}

function scaledPrice(asset, price, factor) {
  if (!price) throw new Error(`${asset} has no price yet. Type one first.`);

  return formatUnits(multiplyDown(parseUnits(price), parseUnits(factor)));
}

async function crash(asset) {
  const { price, liquidations, paidByInsurance } = await callControl("crash", {
    asset,
  });
  const howMany =
    ["No position was", "One position was"][liquidations] ??
    `${liquidations} positions were`;
  const paid = parseUnits(paidByInsurance);

  return [
    `${asset} crashed to ${price} USDT.`,
    `${howMany} liquidated.`,
    paid > 0n
      ? `Insurance paid ${formatUnits(roundUpTo(paid, CENT))} USDT.`
      : "",
  ].join(" ");
}

/** What each form does, by its id. Each gets its fields, the pressed button's value and the overview, and gives what to show. */
export const ACTIONS = {
  async deposit(fields) {
    const { email, ...target } = JSON.parse(fields.target.value);
    const amount = typedAmount(fields.amount);

    await callControl("deposits", { ...target, amount });
    return `Sent ${amount} ${target.asset} to ${email}.`;
  },

  async price(fields, move, { prices }) {
    const asset = fields.asset.value;
    if (move === "crash") return crash(asset);

    const price = move
      ? scaledPrice(asset, prices[asset], move)
      : typedAmount(fields.price);

    await callControl("prices", { [asset]: price });
    return `${asset} moved to ${price} USDT.`;
  },

  async identity(fields, email) {
    await callControl("kyc", { email });
    return `Approved ${email}.`;
  },

  async withdrawals(fields, withdrawals) {
    await callControl("custody", { withdrawals });
    return "";
  },

  async clock(fields, minutes, { now }) {
    await callControl("clock", {
      now: new Date(Date.parse(now) + minutes * MINUTE_MS),
    });
    return "All that fell due on the way is done.";
  },

  async "two-factor"(fields, choice, { logins }) {
    const typed = fields.secret.value.trim();
    const login = logins.find(({ email }) => email === typed.toLowerCase());
    const { code } = await callControl("two-factor-code", {
      secret: login?.twoFactorSecret ?? typed,
    });

    return row(
      "div",
      code,
      "Works once. A new one comes every 30 s.",
      copyButton("Copy", code),
    );
  },
};
