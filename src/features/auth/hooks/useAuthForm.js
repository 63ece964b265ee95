import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";

function readFields(fields, texts) {
  const values = {};
  const problems = {};

  for (const [name, { read, problemOf }] of Object.entries(fields)) {
    const text = texts[name] ?? "";
    values[name] = read ? read(text) : text;

    const problem = problemOf?.(values[name]);
    if (problem) problems[name] = problem.reason;
  }
  return { values, problems };
}

/**
 * A form that may hold secrets, and so lives only as long as its screen.
 * `send` gets the checked values; its refusal is shown beside the field that it names.
 */
export function useAuthForm({ fields, initialTexts = {}, send }) {
  const [texts, setTexts] = useState(initialTexts);
  const [problems, setProblems] = useState({});
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: send });

  const inputs = useRef({});
  const focus = (name) => inputs.current[name]?.focus();

  const isRefusalOfField = error?.field in fields;

  function change(name, text) {
    setTexts((others) => ({ ...others, [name]: text }));
    setProblems((others) => ({ ...others, [name]: undefined }));
    if (error) reset();
  }

  /** A code that submits itself passes its text, which has not reached state yet. */
  function submitWith(latestTexts) {
    if (isPending) return;

    const form = readFields(fields, { ...texts, ...latestTexts });
    setProblems(form.problems);

    // Focus also scrolls a field into view, which on a small phone it may not be.
    const [firstWrong] = Object.keys(form.problems);
    if (firstWrong) focus(firstWrong);
    else mutate(form.values);
  }

  return {
    field: (name) => ({
      value: texts[name] ?? "",
      error: error?.field === name ? error.reason : problems[name],
      onChangeText: (text) => change(name, text),
      ref(input) {
        inputs.current[name] = input;
      },
    }),
    focus,
    submit: () => submitWith({}),
    submitWith,
    isSending: isPending,
    error: isRefusalOfField ? null : error,
  };
}
