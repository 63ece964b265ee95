import { ActionIcon, Badge, CopyButton, Group, Text } from "@mantine/core";
import { Check, Copy } from "react-feather";
import { Link } from "wouter";

import { useMay } from "../api/session.js";
import { directionColor, formatAmount } from "../format.js";
import { nameOf, t } from "../texts.js";
import { color } from "../theme/theme.js";

const STATUSES_BY_TONE = {
  good: "active approved completed done filled trading covered",
  waiting:
    "pending processing waiting invited closing reopening under_review paused",
  bad: "failed rejected revoked halted liquidated expired frozen locked country_blocked address_blocked same_person same_photo rooted",
};

const KEPT_CHARACTERS = 8;

export function Status({ status }) {
  const tone = Object.keys(STATUSES_BY_TONE).find((name) =>
    STATUSES_BY_TONE[name].split(" ").includes(status),
  );

  return <Badge variant={tone}>{nameOf("shell:statuses", status)}</Badge>;
}

/** A tag for each status that holds: `<Flags frozen={user.frozen} />`. */
export function Flags(flags) {
  return (
    <Group component="span" gap={4} display="inline-flex" wrap="nowrap">
      {Object.keys(flags)
        .filter((status) => flags[status])
        .map((status) => (
          <Status key={status} status={status} />
        ))}
    </Group>
  );
}

export function UserLink({ userId, email }) {
  const may = useMay();

  return may("GET /admin/users/{user}") ? (
    <Link href={`/users/${userId}`}>{email}</Link>
  ) : (
    email
  );
}

/** For a row that may name a customer. */
export const userOf = ({ userId, email }) =>
  userId && <UserLink userId={userId} email={email ?? userId} />;

export function Signed({ value, format = formatAmount }) {
  return (
    <Text span inherit c={color(directionColor(value))}>
      {format(value, { signed: true })}
    </Text>
  );
}

/** An address, hash or secret. `isShort` leaves out its middle. */
export function Copyable({ value, isShort }) {
  const isCut = isShort && value.length > 3 * KEPT_CHARACTERS;

  return (
    <Group component="span" gap={4} wrap="nowrap" display="inline-flex">
      <span title={isCut ? value : undefined}>
        {isCut
          ? `${value.slice(0, KEPT_CHARACTERS)}…${value.slice(-KEPT_CHARACTERS)}`
          : value}
      </span>
      <CopyButton value={value}>
        {({ copied, copy }) => (
          <ActionIcon
            size={24}
            my={-3}
            aria-label={t("shell:copy", { value })}
            onClick={copy}
          >
            {copied ? <Check size={13} /> : <Copy size={13} />}
          </ActionIcon>
        )}
      </CopyButton>
    </Group>
  );
}

export function TwoLines({ first, second }) {
  return (
    <div>
      <Text inherit fw={600}>
        {first}
      </Text>
      <Text size="xs" c="dimmed">
        {second}
      </Text>
    </div>
  );
}
