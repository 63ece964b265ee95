import {
  Burger,
  Button,
  Kbd,
  Menu,
  useMantineColorScheme,
} from "@mantine/core";
import { useHotkeys } from "@mantine/hooks";
import { notifications } from "@mantine/notifications";
import { useRef } from "react";
import { Check, ChevronDown } from "react-feather";
import { useLocation, useSearchParams } from "wouter";

import { useDialog } from "../actions/Actions.js";
import { code, newPassword, password } from "../actions/fields.js";
import { toUrl } from "../api/client.js";
import { signOut, useMay, useMe } from "../api/session.js";
import { SearchForm } from "../parts/SearchForm.js";
import { roleNames, t } from "../texts.js";
import { color } from "../theme/theme.js";
import classes from "./shell.module.css";

const THEMES = ["auto", "light", "dark"];

const changePassword = () => ({
  route: "POST /admin/me/password",
  text: "shell:changePassword",
  fields: {
    password: password({ label: t("labels:currentPassword") }),
    newPassword: newPassword(),
    code: code(),
  },
  isNeverStored: true,
});

const leave = () =>
  signOut().catch(() =>
    notifications.show({
      message: t("shell:notSignedOut"),
      color: color("down"),
    }),
  );

function CustomerSearch() {
  const input = useRef();
  const [location, navigate] = useLocation();
  const [search] = useSearchParams();
  const { isOpen } = useDialog();
  const focus = () => isOpen || input.current.select();

  // On many keyboards the slash needs Shift.
  useHotkeys([
    ["/", focus],
    ["shift+/", focus],
  ]);

  return (
    <SearchForm
      ref={input}
      className={classes.search}
      label={t("users:search")}
      value={location === "/users" ? search.get("q") : ""}
      rightSection={<Kbd>/</Kbd>}
      onSearch={(q) => navigate(toUrl("/users", { q }))}
    />
  );
}

function AccountMenu() {
  const { name, roles } = useMe();
  const { open } = useDialog();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Menu returnFocus={false}>
      <Menu.Target>
        <Button
          variant="light"
          ml="auto"
          flex="none"
          maw="40vw"
          rightSection={<ChevronDown size={14} />}
        >
          {name}
        </Button>
      </Menu.Target>

      <Menu.Dropdown miw={200}>
        <Menu.Label>{roleNames(roles)}</Menu.Label>
        <Menu.Item onClick={() => open(changePassword())}>
          {t("shell:changePassword.button")}
        </Menu.Item>
        <Menu.Item onClick={leave}>{t("shell:signOut")}</Menu.Item>
        <Menu.Divider />
        {THEMES.map((theme) => (
          <Menu.Item
            key={theme}
            rightSection={theme === colorScheme && <Check size={14} />}
            onClick={() => setColorScheme(theme)}
          >
            {t(`shell:themes.${theme}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function TopBar({ onOpenNavigation }) {
  const may = useMay();

  return (
    <>
      <Burger
        hiddenFrom="sm"
        size="sm"
        aria-label={t("shell:navigation")}
        onClick={onOpenNavigation}
      />
      {may("GET /admin/users") && <CustomerSearch />}
      <AccountMenu />
    </>
  );
}
