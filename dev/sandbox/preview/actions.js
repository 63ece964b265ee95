import { call, copyButton, row, typedAmount } from "./parts.js";
import { formatUnits, multiplyDown, parseUnits } from "./rules/decimal.js";
import { MINUTE_MS } from "./rules/time.js";

function scaledPrice(asset, price, factor) {
  if (!price) throw new Error(`${asset} has no price yet. Type one first.`);

  return formatUnits(multiplyDown(parseUnits(price), parseUnits(factor)));
}

/** What each form does, by its id. Each gets its fields, the pressed button's value and the overview, and gives what to show. */
export const ACTIONS = {
  async deposit(fields) {
    const { email, ...target } = JSON.parse(fields.target.value);
    const amount = typedAmount(fields.amount);

    await call("deposits", { ...target, amount });
    return `Sent ${amount} ${target.asset} to ${email}.`;
  },

  async price(fields, factor, { prices }) {
    const asset = fields.asset.value;
    const price = factor
      ? scaledPrice(asset, prices[asset], factor)
      : typedAmount(fields.price);

    await call("prices", { [asset]: price });
    return `${asset} moved to ${price} USDT.`;
  },

  async identity(fields, email) {
    await call("kyc", { email });
    return `Approved ${email}.`;
  },

  async withdrawals(fields, withdrawals) {
    await call("custody", { withdrawals });
    return "";
  },

  async clock(fields, minutes, { now }) {
    await call("clock", {
      now: new Date(Date.parse(now) + minutes * MINUTE_MS),
    });
    return "All that fell due on the way is done.";
  },

  async "two-factor"(fields, choice, { logins }) {
    const typed = fields.secret.value.trim();
    const login = logins.find(({ email }) => email === typed.toLowerCase());
    const { code } = await call("two-factor-code", {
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
