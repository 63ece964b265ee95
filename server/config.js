import { z } from "zod";

const url = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const wholeNumber = (min, max) =>
  z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

const oneOf = (...values) =>
  z.enum(values, `must be one of ${values.join(", ")}`);

const secret = z
  .string()
  .min(32, "needs 32 characters or more; make one with `openssl rand -hex 32`");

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
  url(/^https?$/, "https://app.example.com").transform(
    (text) => new URL(text).origin,
  ),
);

const port = wholeNumber(0, 65_535);

const CONFIG = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(8080),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  CORS_ORIGINS: origins.default([]),
  RATE_LIMITS: oneOf("on", "off").default("on"),
  LOG_LEVEL: oneOf("debug", "info", "warn", "error", "silent").default("info"),

  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),

  DATABASE_URL: url(/^postgres(ql)?$/, "postgres://user:password@host/tare"),
  DATABASE_POOL_SIZE: wholeNumber(1, 500).default(10),

  TOKEN_SECRET: secret,
  ENCRYPTION_KEY: secret,

  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.email("must be an email address"),
  OPERATOR_EMAIL: z.email("must be an email address"),

  CUSTODY_URL: url(/^https?$/, "https://bridge.example.com"),
  CUSTODY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, "must be printable ASCII with no spaces"),
  CUSTODY_WEBHOOK_SECRET: webhookSecret,

  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.1.0")
    .default("1.0.0"),
  APP_STORE_URL: url(/^https$/, "https://apps.apple.com/app/id123").optional(),
  PLAY_STORE_URL: url(
    /^https$/,
    "https://play.google.com/store/apps/details?id=com.example",
  ).optional(),

  NATS_URL: z
    .never(
      "needs `--role gateway` or `--role engine`; one process runs without it",
    )
    .optional(),
});

const ROLE_CONFIG = CONFIG.extend({
  NATS_URL: listOf(url(/^(nats|tls)$/, "nats://user:password@host:4222")),
});

export const CONFIG_NAMES = Object.keys(CONFIG.shape);

function read(schema, environment) {
  // An empty line in an env file means "not set".
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ""),
  );

  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const problems = error.issues.map(
    ({ path: [name], message }) =>
      `  ${name} ${given[name] === undefined ? "is not set" : message}`,
  );
  throw new Error(
    ["These variables are missing or wrong:", ...new Set(problems)].join("\n"),
  );
}

export const readConfig = (environment, role) =>
  read(role ? ROLE_CONFIG : CONFIG, environment);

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

/** For `tare admin`, which talks to a running exchange. */
export const readAdminConfig = (environment) =>
  read(
    z.object({
      TARE_URL: url(/^https?$/, "https://api.example.com"),
      TARE_OPERATOR_TOKEN: z.string().trim(),
    }),
    environment,
  );
