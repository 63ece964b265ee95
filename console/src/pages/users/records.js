// What support can read of a customer: by tab, each table with the end of its route.

import { Text } from "@mantine/core";
import { renderNotice, texts } from "@tare/rules";

import { RowButton } from "../../actions/Actions.js";
import { formatAmount, formatRounded, networkName } from "../../format.js";
import { column } from "../../parts/Table.js";
import {
  Copyable,
  Flags,
  Signed,
  Status,
  TwoLines,
} from "../../parts/values.js";
import { marketName, nameOf, namesOfMarket, t } from "../../texts.js";
import { color } from "../../theme/theme.js";
import { cancelOrder, cancelOrders } from "./actions.js";

const named = (name, set, field = name) =>
  column.text(name, (row) => nameOf(`users:${set}`, row[field]));

const copyable = (name) =>
  column.text(
    name,
    (row) => row[name] && <Copyable isShort value={row[name]} />,
  );

const signed = (name, format) =>
  column.amount(
    name,
    (row) => row[name] && <Signed value={row[name]} format={format} />,
  );

const TIME = column.time("createdAt");
const ASSET = column.text("asset");
const MARKET = column.text(
  "market",
  ({ symbol }) => symbol && marketName(symbol),
);
const STATUS = column.text("status", ({ status, underReview }) => (
  <Status status={underReview ? "under_review" : status} />
));
const ORIGIN = column.text("ipAddress", ({ address }) => address);

const SIDE = column.text("side", ({ side, leverage }) => (
  <Text
    inherit
    fw={500}
    c={color(["buy", "long"].includes(side) ? "upText" : "downText")}
  >
    {nameOf("users:sides", side)}{" "}
    {leverage > 1 && t("markets:times", { leverage })}
  </Text>
));

const ORDER = [
  TIME,
  MARKET,
  SIDE,
  named("type", "orderTypes"),
  column.amount("price", (order) =>
    formatAmount(order.price ?? order.averagePrice ?? order.triggerPrice),
  ),
  column.amount("quantity"),
  column.amount("filledQty"),
];

const PAYMENT = [
  TIME,
  column.amount("amount", ({ amount, asset }) =>
    formatAmount(amount, { asset }),
  ),
  column.text("network", ({ network }) => networkName(network)),
  copyable("address"),
  STATUS,
];

function showNotice(notice) {
  const { title, body } = renderNotice(
    notice,
    ["title", "body"],
    texts.language,
  );

  return <TwoLines first={title} second={body} />;
}

const table = (name, list, columns, more) => ({
  title: t(`users:tables.${name}.title`),
  empty: t(`users:tables.${name}.none`),
  path: `/admin/users/{user}/${list}`,
  columns,
  ...more,
});

export const paymentTables = (more = []) =>
  ["deposits", "withdrawals"].map((name) =>
    table(name, name, [...PAYMENT, ...more]),
  );

const OPEN = {
  params: { state: "open" },
  isBySubaccount: true,
  namesOf: namesOfMarket,
};
const CLOSED = { params: { state: "closed" }, isBySubaccount: true };

export function tablesOf(user) {
  const subaccount = column.text(
    "subaccount",
    ({ subaccountId }) =>
      user.subaccounts.find(({ id }) => id === subaccountId)?.name ??
      subaccountId,
  );

  return {
    balances: [
      table(
        "balances",
        "balances",
        [
          ASSET,
          subaccount,
          column.amount("available"),
          column.amount("locked"),
        ],
        { namesOf: ({ asset }) => [asset] },
      ),
    ],
    orders: [
      table(
        "openOrders",
        "orders",
        [
          ...ORDER,
          column.actions((order) => (
            <RowButton action={cancelOrder(user, order)} />
          )),
        ],
        { ...OPEN, actions: <RowButton action={cancelOrders(user)} /> },
      ),
      table("closedOrders", "orders", [...ORDER, STATUS], CLOSED),
    ],
    positions: [
      table(
        "openPositions",
        "positions",
        [
          MARKET,
          SIDE,
          column.amount("size"),
          column.amount("entryPrice"),
          column.amount("markPrice"),
          column.amount("liquidationPrice"),
          column.rounded("margin"),
          signed("unrealizedPnl", formatRounded),
        ],
        OPEN,
      ),
      table(
        "closedPositions",
        "positions",
        [
          column.time("updatedAt"),
          MARKET,
          SIDE,
          column.amount("closedSize"),
          column.amount("entryPrice"),
          column.amount("exitPrice"),
          signed("realizedPnl", formatRounded),
          STATUS,
        ],
        CLOSED,
      ),
    ],
    trades: [
      table(
        "fills",
        "fills",
        [
          column.time("ts"),
          MARKET,
          SIDE,
          named("liquidity", "liquidities"),
          column.amount("price"),
          column.amount("qty"),
          column.amount("fee", ({ fee, feeAsset }) =>
            formatAmount(fee, { asset: feeAsset }),
          ),
        ],
        { isBySubaccount: true },
      ),
    ],
    ledger: [
      table("ledger", "ledger", [
        TIME,
        subaccount,
        named("cause", "causes"),
        MARKET,
        ASSET,
        signed("amount"),
        signed("pnl"),
        column.amount("balance"),
      ]),
    ],
    payments: paymentTables([copyable("txHash")]),
    security: [
      table("sessions", "sessions", [
        column.text("device", ({ device }) => (
          <>
            {[device.name ?? t("users:unknownDevice"), device.os]
              .filter(Boolean)
              .join(" · ")}{" "}
            <Flags rooted={device.rooted} />
          </>
        )),
        ORIGIN,
        TIME,
        column.time("lastSeenAt"),
      ]),
      table("securityLog", "security-log", [
        TIME,
        named("event", "events", "kind"),
        column.text("device", ({ device, byOperator }) =>
          byOperator ? t("users:byOperator") : device,
        ),
        ORIGIN,
      ]),
    ],
    notices: [
      table("notices", "notices", [
        column.prose("notice", showNotice),
        TIME,
        column.text("status", ({ read }) => (
          <Status status={read ? "read" : "unread"} />
        )),
      ]),
    ],
  };
}
