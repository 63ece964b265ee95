import { useForm } from "@mantine/form";
import mapValues from "lodash/mapValues.js";
import { useState } from "react";

import { labelOf, t } from "../texts.js";
import classes from "./Form.module.css";
import { readField } from "./fields.js";

const isAsked = (field, values) => field.askedIf?.(values) ?? true;

/** The state of a form with these `fields`. A refusal shows beside its field, or else as the `failure`. */
export function useFields(fields, typed) {
  const [failure, setFailure] = useState(null);

  const form = useForm({
    initialValues: { ...mapValues(fields, "initial"), ...typed },
    validate: mapValues(
      fields,
      (field) => (value, values) =>
        isAsked(field, values) ? readField(field, value).problem : null,
    ),
    transformValues: (values) =>
      mapValues(fields, (field, name) => readField(field, values[name]).value),
  });

  function showError(error) {
    if (error.field in fields) form.setFieldError(error.field, error.message);
    else setFailure(error.message);
  }

  const focusFirst = (errors) =>
    form.getInputNode(Object.keys(errors)[0])?.focus();

  const submitTo = (handle) =>
    form.onSubmit(async (values) => {
      setFailure(null);
      await handle(values).catch(showError);
    }, focusFirst);

  return { form, failure, submitTo };
}

export function Fields({ fields, form }) {
  return (
    <div className={classes.fields}>
      {Object.entries(fields).map(([name, field], place) => {
        const {
          Input,
          read,
          initial,
          isDraft,
          askedIf,
          whenBlank,
          isOptional,
          isNarrow,
          label = labelOf(name),
          ...props
        } = field;
        if (!isAsked(field, form.getValues())) return null;

        return (
          <Input
            key={name}
            name={name}
            label={isOptional ? t("shell:optional", { label }) : label}
            className={isNarrow ? undefined : classes.wide}
            autoFocus={place === 0}
            data-autofocus={place === 0 || undefined}
            {...props}
            {...form.getInputProps(name)}
          />
        );
      })}
    </div>
  );
}
