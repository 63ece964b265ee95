import { normalizeEmail } from "@tare/rules";
import { useEffect, useRef, useState } from "react";

import { useWrite } from "../../../hooks";
import { syncServerTime } from "../../../services";

function readFields(fields, texts) {
  const values = {};
  const problems = {};

  for (const [name, { read, problemOf }] of Object.entries(fields)) {
    const text = texts[name] ?? "";
    values[name] = read ? read(text) : text;

    const problem = problemOf?.(values[name], values);
    if (problem) problems[name] = problem.reason;
  }
  return { values, problems };
}

/**
 * A form that may hold secrets, and so lives only as long as its screen. It is one `useWrite`, whose options it takes,
 * of the checked `fields` and whatever is `fixed`. A refusal is shown beside the field that it names, unless
 * `detours` has a function for its code: such a refusal only says which step comes next.
 */
export function useAuthForm({
  fields,
  fixed,
  initialTexts = {},
  send,
  detours = {},
  onSuccess,
  ...writeOptions
}) {
  const [texts, setTexts] = useState(initialTexts);
  const [problems, setProblems] = useState({});
  const [isFinishing, setIsFinishing] = useState(false);

  // A refusal that lasts until its `retryAt` outlives edits, but belongs to the address that was typed.
  const [lock, setLock] = useState(null);
  const email = normalizeEmail(texts.email ?? "");

  async function attempt(values, options) {
    try {
      return { answer: await send(values, options) };
    } catch (error) {
      if (error.code in detours) return { detour: error.code };
      if (error.retryAt) {
        await syncServerTime();
        setLock({ email, refusal: error });
      }
      throw error;
    }
  }

  async function finish({ answer, detour }, values) {
    setIsFinishing(true);
    try {
      await (detour ? detours[detour](values) : onSuccess?.(answer, values));
    } finally {
      setIsFinishing(false);
    }
  }

  const write = useWrite(attempt, {
    isPrivate: true,
    ...writeOptions,
    onSuccess: finish,
  });

  const inputs = useRef({});
  const focus = (name) => inputs.current[name]?.focus();

  const refusedField = write.error?.field;
  useEffect(() => inputs.current[refusedField]?.focus(), [refusedField]);

  function change(name, text) {
    if (write.isUnsettled) return;

    setTexts((others) => ({ ...others, [name]: text }));
    setProblems((others) => ({ ...others, [name]: undefined }));
    write.clearError();
  }

  /** A code that submits itself passes its text, which has not reached state yet. */
  function submitWith(latestTexts) {
    if (write.isUnsettled || isFinishing) return;

    const form = readFields(fields, { ...texts, ...latestTexts });
    setProblems(form.problems);

    // Focus also scrolls a field into view, which on a small phone it may not be.
    const [firstWrong] = Object.keys(form.problems);
    if (firstWrong) focus(firstWrong);
    else write.submit({ ...fixed, ...form.values });
  }

  return {
    field: (name) => ({
      value: texts[name] ?? "",
      error: write.errorOf(name) ?? problems[name],
      onChangeText: (text) => change(name, text),
      ref(input) {
        inputs.current[name] = input;
      },
    }),
    fieldNames: Object.keys(fields),
    focus,
    submit: () => submitWith({}),
    submitWith,
    isBusy: write.isSending || isFinishing,
    lock: lock?.email === email ? lock.refusal : undefined,
    write,
  };
}
