import { Refusal } from "@tare/rules";
import { HttpRefusal } from "./faults.js";

const CLOSED = Symbol("closed");

/** A repeated idempotency key gives the first answer. One that was asked about before its request came is closed. */
export function createKeys() {
  const answers = new Map();

  function answerOnce(key, answer) {
    if (!key) return answer();
    if (!answers.has(key)) answers.set(key, answer());

    if (answers.get(key) === CLOSED)
      throw new HttpRefusal(409, new Refusal("key_closed"));
    return answers.get(key);
  }

  function tellOutcome({ body: { key } }) {
    if (!answers.has(key)) answers.set(key, CLOSED);

    return { applied: answers.get(key) !== CLOSED };
  }

  return {
    answerOnce,
    routes: {
      "POST /outcomes": tellOutcome,
      "POST /auth/outcomes": tellOutcome,
    },
  };
}
