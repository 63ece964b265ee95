import { Refusal } from "@tare/rules";

/** What only the sandbox has to say stays out of the product's catalogue, and so brings its own sentence. */
export const sandboxRefusal = (code, reason, field) =>
  Refusal.from({ code, params: { case: "sandbox" }, reason, field });
