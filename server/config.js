import { z } from "zod";
import {
  databaseUrl,
  isLoopback,
  natsUrls,
  pageUrl,
  serviceUrl,
  smtpUrl,
  webUrl,
} from "./environment/urls.js";

const LAST_PORT = 65_535;
const ADMIN_PORT_OFFSET = 1000;
const CENTURY_DAYS = 36_500;

const wholeNumber = (min, max) =>
  z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

const oneOf = (...values) =>
  z.enum(values, `must be one of ${values.join(", ")}`);

const longText = z
  .string()
  .min(32, "needs 32 characters or more; make one with `openssl rand -hex 32`");
const secret = longText.refine(
  (text) => text === text.trim(),
  "has a space or a line break at one end",
);
const previousSecret = longText.optional();

const webhookSecret = z
  .string()
  .transform((text) => text.replace(/^whsec_/, ""))
  .pipe(
    z
      .base64(
        "needs 24 bytes or more in base64; make one with `openssl rand -base64 32`",
      )
      .min(32),
  );

const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .pipe(z.array(item));

const origins = listOf(
  webUrl("https://app.example.com").transform(({ origin }) => origin),
);

const email = z.email("must be an email address");
const port = wholeNumber(0, LAST_PORT);

const CONFIG = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(8080),
  PROXY_HOPS: wholeNumber(0, 10).optional(),
  MAX_CONNECTIONS: wholeNumber(10, 1_000_000).default(25_000),
  CORS_ORIGINS: origins.default([]),
  RATE_LIMITS: oneOf("on", "off").default("on"),
  LOG_LEVEL: oneOf("debug", "info", "warn", "error", "silent").default("info"),

  ADMIN_HOST: z.string().default("127.0.0.1"),
  ADMIN_PORT: port.optional(),
  ADMIN_URL: serviceUrl("https://admin.example.com").optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),

  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: wholeNumber(1, 500).optional(),

  TOKEN_SECRET: secret,
  ENCRYPTION_KEY: secret,
  PREVIOUS_TOKEN_SECRET: previousSecret,
  PREVIOUS_ENCRYPTION_KEY: previousSecret,

  // An idempotency key names its order for a day.
  ORDER_RETENTION_DAYS: wholeNumber(2, CENTURY_DAYS).optional(),
  IDENTITY_RETENTION_DAYS: wholeNumber(0, CENTURY_DAYS).optional(),

  OPERATOR_NAME: z.string().default("Tare"),
  SUPPORT_EMAIL: email.optional(),
  TERMS_URL: pageUrl("https://example.com/terms"),
  PRIVACY_URL: pageUrl("https://example.com/privacy"),

  SMTP_URL: smtpUrl,
  MAIL_FROM: email,
  OPERATOR_EMAIL: email,

  CUSTODY_URL: serviceUrl("https://bridge.example.com"),
  CUSTODY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be printable ASCII with no spaces"),
  CUSTODY_WEBHOOK_SECRET: webhookSecret,

  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.1.0")
    .default("1.0.0"),
  APP_STORE_URL: pageUrl("https://apps.apple.com/app/id123"),
  PLAY_STORE_URL: pageUrl(
    "https://play.google.com/store/apps/details?id=com.example",
  ),

  NATS_URL: z
    .never(
      "needs `--role gateway` or `--role engine`; one machine runs without it",
    )
    .optional(),
});

const ROLE_CONFIG = CONFIG.extend({
  NATS_URL: natsUrls,
});

/** Checked also when another variable is wrong, so that all are named at once. */
const rule = (name, isKept, error) =>
  z.refine(isKept, { path: [name], error, when: () => true });

/** By default it follows PORT, so that several processes on one machine need no second setting. */
const adminPortOf = ({ PORT, ADMIN_PORT }) =>
  ADMIN_PORT ?? (PORT && Math.min(PORT + ADMIN_PORT_OFFSET, LAST_PORT));

function hasOwnAdminPort(config) {
  const adminPort = adminPortOf(config);
  return !adminPort || ![config.PORT, config.METRICS_PORT].includes(adminPort);
}

const LISTENER_RULES = [
  rule(
    "PROXY_HOPS",
    ({ HOST, PROXY_HOPS }) => PROXY_HOPS !== undefined || isLoopback(HOST),
    "is needed when HOST is open to other machines: the number of your proxies in front, such as 1",
  ),
  rule(
    "ADMIN_PORT",
    hasOwnAdminPort,
    `must differ from PORT and METRICS_PORT; by default it is PORT + ${ADMIN_PORT_OFFSET}`,
  ),
];

export const CONFIG_NAMES = Object.keys(CONFIG.shape);

function read(schema, environment) {
  // An empty line in an env file means "not set".
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ""),
  );

  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const problems = error.issues.map(
    ({ path: [name], code, message }) =>
      `  ${name} ${given[name] === undefined && code !== "custom" ? "is not set" : message}`,
  );
  throw new Error(
    ["These variables are missing or wrong:", ...new Set(problems)].join("\n"),
  );
}

export const readConfig = (environment, role) =>
  read(
    (role ? ROLE_CONFIG : CONFIG)
      .check(...LISTENER_RULES)
      .transform((config) => ({
        SUPPORT_EMAIL: config.MAIL_FROM,
        ...config,
        ADMIN_PORT: adminPortOf(config),
      })),
    environment,
  );

/** For the commands that touch nothing but the database. */
export const readDatabaseConfig = (environment) =>
  read(
    CONFIG.pick({
      DATABASE_URL: true,
      DATABASE_POOL_SIZE: true,
      LOG_LEVEL: true,
    }),
    environment,
  );

export const readKeyConfig = (environment) =>
  read(CONFIG.pick({ ENCRYPTION_KEY: true }), environment);

export const readCustodyConfig = (environment) =>
  read(CONFIG.pick({ CUSTODY_URL: true, CUSTODY_TOKEN: true }), environment);

export function readAdminAddress(environment) {
  const config = read(
    CONFIG.pick({ PORT: true, ADMIN_PORT: true, ADMIN_URL: true }),
    environment,
  );

  return { ...config, ADMIN_PORT: adminPortOf(config) };
}

/** For `tare admin`, which talks to a running exchange. */
export function readAdminConfig(environment) {
  const config = read(
    CONFIG.pick({ PORT: true, ADMIN_PORT: true }).extend({
      TARE_URL: serviceUrl("http://127.0.0.1:9080").optional(),
      TARE_OPERATOR_TOKEN: z.string().trim(),
    }),
    environment,
  );

  return { TARE_URL: `http://127.0.0.1:${adminPortOf(config)}`, ...config };
}
