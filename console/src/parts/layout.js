import { Group, Stack, Tabs, Text, Title } from "@mantine/core";
import { useSearchParams } from "wouter";

import { t } from "../texts.js";
import classes from "./parts.module.css";

/** `text` is where its `title` and `hint` are. */
export function Page({
  text,
  title = t(`${text}.title`),
  hint = t(`${text}.hint`),
  actions,
  children,
}) {
  return (
    <Stack>
      <title>{t("shell:pageTitle", { title })}</title>
      <Group gap="xs" mb={4}>
        <div className={classes.heading}>
          <Title>{title}</Title>
          <Text component="div" c="dimmed" mt={4}>
            {hint}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

export function Panel({ title, hint, actions, children }) {
  return (
    <section className={classes.panel} aria-label={title}>
      {title && (
        <div className={classes.panelHead}>
          <div className={classes.heading}>
            <Title order={2}>{title}</Title>
            {hint && (
              <Text size="xs" c="dimmed">
                {hint}
              </Text>
            )}
          </div>
          <Group gap="xs">{actions}</Group>
        </div>
      )}
      {children}
    </section>
  );
}

/** As many equal columns of at least `least` pixels as fit. */
export function Columns({ least = 360, children }) {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${least}px, 100%), 1fr))`;

  return (
    <Stack display="grid" style={{ gridTemplateColumns }}>
      {children}
    </Stack>
  );
}

/** `tabs` are the contents by name, and `text` is where their names are. The open one is in the address. */
export function TextTabs({ text, tabs }) {
  const [search, setSearch] = useSearchParams();
  const names = Object.keys(tabs).filter((name) => tabs[name]);
  const open = names.find((name) => name === search.get("tab")) ?? names[0];

  return (
    <Tabs
      variant="none"
      value={open}
      onChange={(tab) => setSearch({ tab }, { replace: true })}
    >
      <Tabs.List mb="md">
        {names.map((name) => (
          <Tabs.Tab key={name} value={name}>
            {t(`${text}.${name}`)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel key={open} value={open}>
        <Stack>{tabs[open]}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
