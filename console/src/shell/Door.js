import { Button, Stack, Text, Title } from "@mantine/core";

import logo from "../../../assets/images/logo.svg";
import { Fields, useFields } from "../actions/Form.js";
import { Notice } from "../parts/states.js";
import { t } from "../texts.js";
import classes from "./shell.module.css";

/** The frame of a page that shows before anyone is signed in. */
export function Door({ text, children }) {
  const title = t(`${text}.title`);

  return (
    <main className={classes.door}>
      <title>{t("shell:pageTitle", { title })}</title>
      <Stack className={classes.card}>
        <img src={logo} alt="" width={44} height={44} />
        <div>
          <Title>{title}</Title>
          <Text c="dimmed" mt={4}>
            {t(`${text}.hint`)}
          </Text>
        </div>
        {children}
      </Stack>
    </main>
  );
}

export function DoorForm({ fields, button, onSubmit }) {
  const { form, failure, submitTo } = useFields(fields);

  return (
    <Stack component="form" onSubmit={submitTo(onSubmit)}>
      <Fields fields={fields} form={form} />
      {failure && <Notice tone="bad">{failure}</Notice>}
      <Button type="submit" size="md" mt="xs" loading={form.submitting}>
        {button}
      </Button>
    </Stack>
  );
}
