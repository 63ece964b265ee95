import { ActionIcon, Group, Text } from "@mantine/core";
import { useState } from "react";
import { Maximize2, Minimize2, RotateCw } from "react-feather";

import { nameOf, t } from "../../texts.js";
import classes from "./Identity.module.css";

export function Photo({ kind, type, base64 }) {
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [isLarge, setIsLarge] = useState(false);
  const name = nameOf("queues:identity.photos", kind);
  const SizeIcon = isLarge ? Minimize2 : Maximize2;

  return (
    <figure className={classes.photo} data-large={isLarge}>
      <div className={classes.frame}>
        <img
          src={`data:${type};base64,${base64}`}
          alt={name}
          draggable={false}
          data-turns={quarterTurns % 4}
        />
      </div>

      <Group component="figcaption" gap={0} mt={2}>
        <Text size="xs" c="dimmed" mr="auto">
          {name}
        </Text>
        <ActionIcon
          aria-label={t("queues:identity.turn", { name })}
          onClick={() => setQuarterTurns(quarterTurns + 1)}
        >
          <RotateCw size={14} />
        </ActionIcon>
        <ActionIcon
          aria-label={t("queues:identity.enlarge", { name })}
          aria-pressed={isLarge}
          onClick={() => setIsLarge(!isLarge)}
        >
          <SizeIcon size={14} />
        </ActionIcon>
      </Group>
    </figure>
  );
}
