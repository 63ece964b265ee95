// Everything that an operator can change is an action: plain data, which the one dialog carries out.
//
// - `route` and `params`: what it calls. It is offered only to those who may call that
// - `item`: what it acts on, where only its body says so
// - `text` and `about`: where its `button`, `title`, `says` and `done` are, and their params
// - `facts`, `warning` and `isDangerous`: what the dialog shows besides
// - `fields` and `toBody(values)`: what it asks for, from fields.js, and the request if that is not just the values
// - `review(values)`: gives the `facts` and `warning` of a step before the last, and may fix the `body` and `params`
// - `failureOf(answer)`: what went wrong, if an answer can tell of that
// - `Result`: shows the answer, in place of a passing message
// - `isNeverStored`: its request holds a password or a file
//
// The dialog keeps the action as it was when opened, whatever happens to the list behind it.

import { ActionIcon, Button, Menu } from "@mantine/core";
import { createContext, useContext, useState } from "react";
import { MoreHorizontal } from "react-feather";

import { useMay } from "../api/session.js";
import { t } from "../texts.js";
import { color } from "../theme/theme.js";
import { ActionDialog } from "./ActionDialog.js";

const Dialog = createContext();

export function ActionProvider({ children }) {
  const [opened, setOpened] = useState(null);

  const open = (action) => {
    const opener = document.activeElement;
    setOpened((earlier) => earlier ?? { action, opener });
  };

  function close() {
    opened.opener.focus();
    setOpened(null);
  }

  return (
    <Dialog value={{ open, isOpen: Boolean(opened) }}>
      {children}
      {opened && <ActionDialog action={opened.action} onClose={close} />}
    </Dialog>
  );
}

export const useDialog = () => useContext(Dialog);

/** Those of the actions that apply, and that this operator may take. */
export function useAllowed(actions) {
  const may = useMay();

  return actions.filter((action) => action && may(action.route));
}

const buttonText = ({ text, about }) => t(`${text}.button`, about);

export function ActionButton({ action, children, ...props }) {
  const { open } = useDialog();
  const [allowed] = useAllowed([action]);
  if (!allowed) return null;

  return (
    <Button {...props} onClick={() => open(action)}>
      {children ?? buttonText(action)}
    </Button>
  );
}

export function RowButton(props) {
  return <ActionButton variant="light" size="xs" {...props} />;
}

/** `name` tells a screen reader whose menu it is. */
export function ActionMenu({ actions, name, ...props }) {
  const { open } = useDialog();
  const allowed = useAllowed(actions);
  if (allowed.length === 0) return null;

  return (
    <Menu returnFocus={false}>
      <Menu.Target>
        <ActionIcon aria-label={t("shell:actionsFor", { name })} {...props}>
          <MoreHorizontal size={18} />
        </ActionIcon>
      </Menu.Target>

      <Menu.Dropdown miw={180}>
        {allowed.map((action) => (
          <Menu.Item
            key={action.text}
            c={action.isDangerous ? color("downText") : undefined}
            onClick={() => open(action)}
          >
            {buttonText(action)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
