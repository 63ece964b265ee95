// The kinds of field that a form can have. Each is `{ Input, initial, read }` and the input's own props, where
// `read(typed)` gives `{ value }` for the API or a `problem`. A field's name is also that of its label.

import {
  Checkbox,
  FileInput,
  MultiSelect,
  NativeSelect,
  PasswordInput,
  Stack,
  Textarea,
  TextInput,
} from "@mantine/core";
import {
  asciiDigits,
  codeProblem,
  formatUnits,
  MIN_PASSWORD_LENGTH,
  normalizeCode,
  parseUnits,
  passwordProblem,
} from "@tare/rules";
import pickBy from "lodash/pickBy.js";

import { percentSign, readTyped, toTyped } from "../format.js";
import { t } from "../texts.js";

const PERCENT = 100n;
const MEGABYTE = 1024 * 1024;

const problem = (name, params) => ({
  problem: t(`shell:problems.${name}`, params),
});

const asTyped = (value) => ({ value });
const trimmed = (typed) => ({ value: typed.trim() });

const kind = (Input, read, defaults) => (options) => ({
  Input,
  read,
  ...defaults,
  ...options,
  initial: options?.initial ?? defaults?.initial ?? "",
});

const UNASSISTED = { autoComplete: "off", spellCheck: false };

export const line = kind(TextInput, trimmed, UNASSISTED);

/** What a person writes in their own words stays as a draft when its dialog closes. */
export const sentence = kind(TextInput, trimmed, {
  autoComplete: "off",
  isDraft: true,
});

export const paragraph = kind(Textarea, trimmed, { rows: 5, isDraft: true });

export const password = kind(PasswordInput, asTyped, {
  autoComplete: "current-password",
});

export const newPassword = () =>
  password({
    read: (value) => ({ value, problem: passwordProblem(value)?.reason }),
    description: t("shell:passwordRule", { least: MIN_PASSWORD_LENGTH }),
    autoComplete: "new-password",
  });

function readCode(typed) {
  const value = normalizeCode(typed);

  return { value, problem: codeProblem(value)?.reason };
}

export const code = kind(TextInput, readCode, {
  autoComplete: "one-time-code",
  inputMode: "numeric",
});

function readDecimal(typed, scale) {
  const { units, problem: name, readings = [] } = readTyped(typed);
  if (name) return problem(name, { small: readings[0], large: readings[1] });

  return units % scale === 0n
    ? { value: formatUnits(units / scale) }
    : problem("too_precise");
}

const decimal = (scale, { initial, unit, ...options } = {}) =>
  line({
    read: (typed) => readDecimal(typed, scale),
    initial: initial && toTyped(parseUnits(initial) * scale),
    inputMode: "decimal",
    rightSection: unit,
    rightSectionWidth: unit && `calc(${unit.length}ch + 24px)`,
    ...options,
  });

export const amount = (options) => decimal(1n, options);

/** A fraction in the API, and a percent to people. */
export const rate = (options) =>
  decimal(PERCENT, {
    unit: percentSign(),
    read: (typed) => readDecimal(typed.replace(percentSign(), ""), PERCENT),
    ...options,
  });

function readWhole(typed) {
  const digits = asciiDigits(String(typed)).trim();

  return /^\d{1,9}$/.test(digits)
    ? { value: Number(digits) }
    : problem("not_whole");
}

export const whole = kind(TextInput, readWhole, {
  ...UNASSISTED,
  inputMode: "numeric",
});

export const utcTime = kind(
  TextInput,
  (typed) => ({ value: new Date(`${typed}Z`).toISOString() }),
  { type: "datetime-local", max: "9999-12-31T23:59" },
);

export const toChoices = (values, nameOf = String) =>
  values.map((value) => ({ value, label: nameOf(value) }));

/** It starts on a blank line, so that nothing is chosen by oversight. */
export const choice = (choices, options) =>
  kind(
    NativeSelect,
    asTyped,
  )({
    data: options?.initial ? choices : ["", ...choices],
    ...options,
  });

export const several = (choices, options) =>
  kind(MultiSelect, asTyped, { initial: [] })({
    data: choices,
    searchable: true,
    hidePickedOptions: true,
    selectFirstOptionOnChange: true,
    openOnFocus: false,
    ...options,
  });

function CheckboxList({ choices, disabled, ...props }) {
  return (
    <Checkbox.Group {...props} data-autofocus={undefined}>
      <Stack gap="xs" my={4}>
        {choices.map((each) => (
          <Checkbox key={each.value} {...each} disabled={disabled} />
        ))}
      </Stack>
    </Checkbox.Group>
  );
}

export const ticks = (choices, options) =>
  kind(CheckboxList, asTyped, { initial: [] })({ choices, ...options });

function Flag({ value, ...props }) {
  return <Checkbox checked={value} {...props} />;
}

export const flag = kind(Flag, asTyped, { initial: false });

function FileChooser({ value, ...props }) {
  return <FileInput value={value || null} clearable {...props} />;
}

export const file = ({ megabytes, ...options }) =>
  kind(FileChooser, (value) =>
    value.size > megabytes * MEGABYTE
      ? problem("file_too_large", { megabytes })
      : { value },
  )(options);

const isBlank = (typed) => String(typed ?? "").trim() === "";

/** A blank field that is allowed gives its `whenBlank`. */
export function readField({ read, isOptional, whenBlank }, typed) {
  if (!isBlank(typed)) return read(typed);

  return isOptional ? { value: whenBlank } : problem("empty");
}

/** Only what was changed is sent, so that an edit never takes back what a colleague changed meanwhile. */
export function changesTo(record, values) {
  const changes = pickBy(values, (value, name) => value !== record[name]);
  if (Object.keys(changes).length === 0)
    throw new Error(t("shell:problems.unchanged"));

  return changes;
}
