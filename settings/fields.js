import { z } from "zod";

const LOOPBACK = /^(|localhost|127(\.\d+){3}|\[::1\])$/;

/** It may be in quotes, as it is when it comes from a variable. */
export const wholeNumber = (min, max) =>
  z.preprocess(
    (given) => (/^\d+$/.test(given) ? Number(given) : given),
    z.int(`must be a whole number from ${min} to ${max}`).min(min).max(max),
  );

export const port = wholeNumber(0, 65_535);

const url = (protocol, example, isSafe, advice) =>
  z
    .url({ protocol, abort: true, error: `must be such as ${example}` })
    .refine((text) => {
      const parsed = new URL(text);
      return isSafe(parsed) || LOOPBACK.test(parsed.hostname);
    }, `${advice} unless it is on this machine`);

export const serviceUrl = url(
  /^https?$/,
  "https://host/path",
  ({ protocol }) => protocol === "https:",
  "must start with https://",
);

export const databaseUrl = url(
  /^postgres(ql)?$/,
  "postgres://user:password@host/tare",
  ({ searchParams }) => searchParams.has("sslmode"),
  "must state an sslmode, such as ?sslmode=verify-full,",
);

export const MONITORING = {
  metricsHost: z.string().default("127.0.0.1"),
  metricsPort: port.optional(),
  logLevel: z.enum(["info", "warn", "error", "silent"]).default("info"),
};

/** Names every problem at once, and never a value: most are secrets. */
export function checkSettings(Schema, settings) {
  const { data, error } = Schema.safeParse(settings, { reportInput: true });
  if (data) return data;

  const problems = error.issues.map(({ path, code, input, message }) => {
    const isMissing = code === "invalid_type" && input === undefined;
    return `  ${path.join(".") || "The file"}: ${isMissing ? "is not set" : message}`;
  });
  throw new Error(
    ["These settings are missing or wrong:", ...new Set(problems)].join("\n"),
  );
}
