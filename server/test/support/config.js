/** A valid value for each variable that has no default. The addresses are only ever read. */
export const REQUIRED_CONFIG = {
  DATABASE_URL: "postgres://127.0.0.1/tare",
  TOKEN_SECRET: "a".repeat(32),
  ENCRYPTION_KEY: "b".repeat(32),
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "exchange@example.com",
  OPERATOR_EMAIL: "operator@example.com",
  CUSTODY_URL: "http://127.0.0.1",
  CUSTODY_TOKEN: "c",
  CUSTODY_WEBHOOK_SECRET: "d".repeat(32),
};
