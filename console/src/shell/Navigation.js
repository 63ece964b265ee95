import { Badge, CloseButton, Group, Text } from "@mantine/core";
import { Link, useLocation } from "wouter";

import logo from "../../../assets/images/logo.svg";
import { useMay } from "../api/session.js";
import { formatWaiting, useWaiting } from "../pages/queues/useWaiting.js";
import { t } from "../texts.js";
import { PAGES } from "./pages.js";
import classes from "./shell.module.css";

export function Navigation({ onLeave }) {
  const may = useMay();
  const waiting = useWaiting();
  const [location] = useLocation();
  const section = `/${location.split("/")[1]}`;

  const groups = Object.entries(PAGES)
    .map(([group, pages]) => [group, pages.filter(({ route }) => may(route))])
    .filter(([, pages]) => pages.length > 0);

  return (
    <>
      <Group gap={10} px={6} mb="md">
        <img src={logo} alt="" width={28} height={28} />
        <Text size="md" fw={600}>
          {t("shell:name")}
        </Text>
        <CloseButton
          hiddenFrom="sm"
          ml="auto"
          size="lg"
          aria-label={t("shell:close")}
          onClick={onLeave}
        />
      </Group>

      {groups.map(([group, pages]) => (
        <div key={group}>
          {group !== "home" && (
            <div className={classes.group}>{t(`shell:groups.${group}`)}</div>
          )}
          {pages.map(({ name, path, Icon }) => (
            <Link
              key={name}
              href={path}
              className={classes.link}
              aria-current={path === section ? "page" : undefined}
              onClick={onLeave}
            >
              <Icon size={16} />
              {t(`shell:pages.${name}`)}
              {waiting[name] > 0 && (
                <Badge variant="gold" ml="auto">
                  {formatWaiting(waiting[name])}
                </Badge>
              )}
            </Link>
          ))}
        </div>
      ))}
    </>
  );
}
