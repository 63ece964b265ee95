import { Text } from "@mantine/core";

import { useMe } from "../../api/session.js";
import { formatTime } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Page, TextTabs } from "../../parts/layout.js";
import { Notice } from "../../parts/states.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Status, TwoLines, userOf } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import { Decision, Queue } from "./Queue.js";

const kindName = ({ kind }) => nameOf("queues:approvals.kinds", kind);

const decide = (verb, name, { id, summary, requestedBy }) => ({
  route: `POST /admin/approvals/{id}/${verb}`,
  params: { id },
  text: `queues:approvals.${name}`,
  facts: { request: summary, requestedBy },
  isDangerous: verb === "reject",
  failureOf: ({ failure }) =>
    failure && t("queues:approvals.failed", { failure }),
});

function Summary({ item }) {
  return (
    <TwoLines
      first={kindName(item)}
      second={`${item.requestedBy} · ${formatTime(item.createdAt)}`}
    />
  );
}

function Detail({ item, queue }) {
  const isOwn = useMe().name === item.requestedBy;

  return (
    <Decision
      queue={queue}
      title={kindName(item)}
      hint={t("queues:askedAt", { time: formatTime(item.createdAt) })}
      decisions={{
        R: decide("reject", isOwn ? "withdraw" : "reject", item),
        A: item.mayApprove && decide("approve", "approve", item),
      }}
    >
      <Text size="md">{item.summary}</Text>
      <Facts
        isBoxed
        facts={{
          requestedBy: item.requestedBy,
          customer: userOf({ ...item.params, ...item }),
          subaccount: item.params.subaccountId,
          dueAt: formatTime(item.dueAt),
        }}
      />
      {!item.mayApprove && <Notice>{t("queues:approvals.notYours")}</Notice>}
    </Decision>
  );
}

const HISTORY = [
  column.time("createdAt"),
  column.prose("request", ({ summary, failure }) =>
    [summary, failure].filter(Boolean).join("\n"),
  ),
  column.text("requestedBy"),
  column.text("status", ({ status }) => <Status status={status} />),
  column.text("decidedBy"),
];

export function Approvals() {
  const list = { path: "/admin/approvals", empty: t("queues:approvals.none") };

  return (
    <Page text="queues:approvals">
      <TextTabs
        text="queues:approvals.tabs"
        tabs={{
          waiting: (
            <Queue
              {...list}
              params={{ status: "waiting" }}
              counted="approvals"
              Summary={Summary}
              Detail={Detail}
            />
          ),
          all: <PagedTable {...list} columns={HISTORY} />,
        }}
      />
    </Page>
  );
}
