import { STATED_LIMITS, TIERS } from "@tare/rules";
import { z } from "zod";
import { output } from "../../http/index.js";

const { decimal } = output;

const Tier = z.object({
  level: z.int(),
  minStake: decimal,
  makerFeeRate: decimal,
  takerFeeRate: decimal,
  rebateRate: decimal,
  freeWithdrawals: z.int(),
});

const Limits = z.object(
  Object.fromEntries(
    Object.entries(STATED_LIMITS).map(([name, limit]) => [
      name,
      typeof limit === "bigint" ? decimal : z.int(),
    ]),
  ),
);

const App = z.object({
  minVersion: z.string(),
  iosUrl: z.url().nullable(),
  androidUrl: z.url().nullable(),
});

const Operator = z.object({
  name: z.string(),
  supportEmail: z.string(),
  termsUrl: z.url().nullable(),
  privacyUrl: z.url().nullable(),
});

export const exchangeRoute = ({ config }) => ({
  method: "GET",
  path: "/exchange",
  summary:
    "Show the operator, the fee tiers, the limits and the oldest app that may be used",
  access: "public",
  response: z.object({
    tiers: z.array(Tier),
    limits: Limits,
    app: App,
    operator: Operator,
  }),
  handler: () => ({
    operator: {
      name: config.OPERATOR_NAME,
      supportEmail: config.SUPPORT_EMAIL,
      termsUrl: config.TERMS_URL ?? null,
      privacyUrl: config.PRIVACY_URL ?? null,
    },
    tiers: TIERS,
    limits: STATED_LIMITS,
    app: {
      minVersion: config.MIN_APP_VERSION,
      iosUrl: config.APP_STORE_URL ?? null,
      androidUrl: config.PLAY_STORE_URL ?? null,
    },
  }),
});
