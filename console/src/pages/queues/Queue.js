import { Button, Group, Kbd, Stack, UnstyledButton } from "@mantine/core";
import { useDidUpdate, useHotkeys } from "@mantine/hooks";

import { ActionButton, useAllowed, useDialog } from "../../actions/Actions.js";
import { Panel } from "../../parts/layout.js";
import { Empty, Loaded, Notice } from "../../parts/states.js";
import { ShowMore } from "../../parts/Table.js";
import { t } from "../../texts.js";
import classes from "./Queue.module.css";
import { useQueue } from "./useQueue.js";
import { useWaiting } from "./useWaiting.js";

const NEXT_KEY = "J";
const PREVIOUS_KEY = "K";

const reveal = (element) => {
  element?.scrollIntoView({ block: "nearest" });
};

/** Keys belong to a dialog while one is open. */
function usePageKeys(keys) {
  const { isOpen } = useDialog();

  useHotkeys(isOpen ? [] : keys);
}

/**
 * The head of a queue's item. `decisions` are its actions by their keys. They work once the item `isShown` whole, and
 * only while it still waits.
 */
export function Decision({
  queue,
  decisions,
  isShown = true,
  children,
  ...panel
}) {
  const { open } = useDialog();
  const canDecide = isShown && !queue.isGone;
  const actions = useAllowed(
    Object.entries(decisions).map(
      ([key, action]) =>
        action && { ...action, key, onDone: queue.leaveDecided },
    ),
  );

  usePageKeys(
    actions.map((action) => [
      action.key,
      ({ repeat }) => canDecide && !repeat && open(action),
    ]),
  );

  const buttons = actions.map((action) => (
    <ActionButton
      key={action.key}
      action={action}
      variant={action.key === "A" ? "filled" : "light"}
      disabled={!canDecide}
      aria-keyshortcuts={action.key}
      rightSection={<Kbd aria-hidden>{action.key}</Kbd>}
    />
  ));
  const next = (
    <Button onClick={() => queue.move(1)}>{t("queues:next")}</Button>
  );

  return (
    <Panel {...panel} actions={queue.isGone ? next : buttons}>
      <Stack p="md" pt={4}>
        {queue.isGone && <Notice tone="waiting">{t("queues:gone")}</Notice>}
        {children}
      </Stack>
    </Panel>
  );
}

/**
 * A list of things to decide, beside the chosen one. `Summary` is an item's line, and `Detail` shows it around a
 * `Decision`. The list is read again whenever the count called `counted` changes.
 */
export function Queue({ path, params, counted, empty, Summary, Detail }) {
  const queue = useQueue(path, params);
  const { list, items, current, choose, move } = queue;
  const count = useWaiting()[counted];

  useDidUpdate(() => {
    list.refetch();
  }, [count]);

  usePageKeys([
    [NEXT_KEY, () => move(1)],
    [PREVIOUS_KEY, () => move(-1)],
  ]);

  if (!current) {
    return (
      <Panel>
        <Loaded query={list}>{() => <Empty text={empty} />}</Loaded>
      </Panel>
    );
  }

  return (
    <div className={classes.queue}>
      <Panel>
        <ul className={classes.list} aria-label={t("queues:list")}>
          {items.map((item) => (
            <li key={item.id} ref={item.id === current.id ? reveal : undefined}>
              <UnstyledButton
                className={classes.item}
                aria-current={item.id === current.id}
                onClick={() => choose(item)}
              >
                <Summary item={item} />
              </UnstyledButton>
            </li>
          ))}
        </ul>
        <ShowMore list={list} />

        <Group className={classes.keys} gap={6}>
          <Kbd>{NEXT_KEY}</Kbd> {t("queues:next")}
          <Kbd ml="xs">{PREVIOUS_KEY}</Kbd> {t("queues:previous")}
        </Group>
      </Panel>

      <Stack>
        <Detail key={current.id} item={current} queue={queue} />
      </Stack>
    </div>
  );
}
