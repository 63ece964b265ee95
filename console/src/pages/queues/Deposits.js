import { formatAmount, formatTime, networkName } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Page } from "../../parts/layout.js";
import { Notice } from "../../parts/states.js";
import { Copyable, TwoLines, userOf } from "../../parts/values.js";
import { nameOf, t } from "../../texts.js";
import { findPayee, payeeFields } from "../markets/payee.js";
import { Decision, Queue } from "./Queue.js";

const credit = (deposit) => ({
  route: "POST /admin/deposits/{id}/resolve",
  params: { id: deposit.id },
  text: "queues:deposits.credit",
  facts: {
    amount: formatAmount(deposit.amount, deposit),
    txHash: deposit.txHash,
  },
  fields: payeeFields(deposit),
  async review(values) {
    const { to, name } = await findPayee(values);

    return { body: { to }, facts: { to: name } };
  },
});

function Summary({ item }) {
  return (
    <TwoLines
      first={formatAmount(item.amount, item)}
      second={nameOf("queues:deposits.reasons", item.reason)}
    />
  );
}

function Detail({ item, queue }) {
  return (
    <Decision
      queue={queue}
      title={formatAmount(item.amount, item)}
      hint={t("queues:deposits.arrived", { time: formatTime(item.createdAt) })}
      decisions={{ A: credit(item) }}
    >
      <Notice tone="waiting">
        {nameOf("queues:deposits.advice", item.reason)}
      </Notice>
      <Facts
        isBoxed
        facts={{
          network: networkName(item.network),
          address: <Copyable value={item.address} />,
          memo: item.memo,
          txHash: <Copyable value={item.txHash} />,
          addressOwner: userOf(item),
        }}
      />
    </Decision>
  );
}

export function Deposits() {
  return (
    <Page text="queues:deposits">
      <Queue
        path="/admin/deposits"
        counted="deposits"
        empty={t("queues:deposits.none")}
        Summary={Summary}
        Detail={Detail}
      />
    </Page>
  );
}
