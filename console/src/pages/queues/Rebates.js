import { formatAmount, formatDate, formatUsd } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Page } from "../../parts/layout.js";
import { Notice } from "../../parts/states.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Flags, TwoLines, userOf } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import { Decision, Queue } from "./Queue.js";

const decide = (verb, rebate) => ({
  route: `POST /admin/rebates/{id}/${verb}`,
  params: { id: rebate.id },
  text: `queues:rebates.${verb}`,
  facts: {
    customer: rebate.email,
    amount: formatAmount(rebate.amount, rebate),
    day: formatDate(rebate.date),
  },
  isDangerous: verb === "refuse",
});

const COUNTERPARTY = [
  column.text(
    "counterparty",
    (other) => userOf(other) ?? t("queues:rebates.house"),
  ),
  column.text("ties", (other) => (
    <Flags
      same_person={other.sharesIdentity}
      referral={other.isReferral}
      staker={other.isStaker}
      provider={other.isProvider}
    />
  )),
  column.amount("trades"),
  column.rounded("boughtUsd"),
  column.rounded("soldUsd"),
];

function Summary({ item }) {
  return (
    <TwoLines first={formatAmount(item.amount, item)} second={item.email} />
  );
}

function Detail({ item, queue }) {
  return (
    <>
      <Decision
        queue={queue}
        title={formatAmount(item.amount, item)}
        hint={t("queues:rebates.earned", { day: formatDate(item.date) })}
        decisions={{ R: decide("refuse", item), A: decide("pay", item) }}
      >
        <Notice tone="waiting">
          {nameOf("queues:rebates.reasons", item.reviewReason)}
        </Notice>
        <Facts
          isBoxed
          facts={{
            customer: userOf(item),
            spotVolume: formatUsd(item.spotVolumeUsd),
            feeFreeVolume: formatUsd(item.feeFreeVolumeUsd),
          }}
        />
      </Decision>

      <PagedTable
        title={t("queues:rebates.counterparties")}
        path="/admin/rebates/{id}/counterparties"
        params={{ id: item.id }}
        empty={t("overview:noTrades")}
        columns={COUNTERPARTY}
      />
    </>
  );
}

export function Rebates() {
  return (
    <Page text="queues:rebates">
      <Queue
        path="/admin/rebates"
        counted="rebates"
        empty={t("queues:rebates.none")}
        Summary={Summary}
        Detail={Detail}
      />
    </Page>
  );
}
