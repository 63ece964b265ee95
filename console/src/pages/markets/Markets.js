import { COLLATERAL, symbolOf } from "@tare/rules";
import filter from "lodash/filter.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { ActionButton, ActionMenu } from "../../actions/Actions.js";
import {
  amount,
  changesTo,
  choice,
  toChoices,
  utcTime,
  whole,
} from "../../actions/fields.js";
import { useList } from "../../api/queries.js";
import { formatAmount, formatTime } from "../../format.js";
import { Page, TextTabs } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Status } from "../../parts/values.js";
import { marketName, namesOfMarket, t } from "../../texts.js";

const TYPES = ["spot", "perp"];

const unitsOf = (base) => ({
  tickSize: COLLATERAL,
  lotSize: base,
  minNotional: COLLATERAL,
  maxPositionSize: base,
  listingPrice: COLLATERAL,
});

function termFields(market = {}) {
  const units = unitsOf(market.base);
  const field = (kind, name, more) => ({
    [name]: kind({
      initial: market[name],
      unit: units[name],
      isNarrow: true,
      ...more,
    }),
  });
  const optional = { isOptional: true, whenBlank: null };

  return {
    ...field(amount, "tickSize"),
    ...field(amount, "lotSize"),
    ...field(amount, "minNotional"),
    ...field(whole, "maxLeverage"),
    ...field(amount, "maxPositionSize", optional),
    ...field(amount, "listingPrice", optional),
  };
}

const showLeverage = ({ maxLeverage }) =>
  t("markets:times", { leverage: maxLeverage });

const showCap = ({ maxPositionSize, base }) =>
  maxPositionSize
    ? formatAmount(maxPositionSize, { asset: base })
    : t("markets:usualCap");

/** With their units, since a lot typed in USDT would otherwise pass its review. */
function describeTerms(terms, base) {
  const special = { maxLeverage: showLeverage, maxPositionSize: showCap };

  return mapValues(
    terms,
    (value, name) =>
      special[name]?.({ ...terms, base }) ??
      formatAmount(value, { asset: unitsOf(base)[name] }),
  );
}

const listMarket = (assets) => ({
  route: "POST /admin/instruments",
  text: "markets:list",
  fields: {
    asset: choice(toChoices(assets.filter((asset) => asset !== COLLATERAL)), {
      isNarrow: true,
    }),
    type: choice(
      toChoices(TYPES, (type) => t(`markets:types.${type}`)),
      { isNarrow: true },
    ),
    ...termFields(),
  },
  review({ asset, type, ...terms }) {
    const symbol = symbolOf(type, asset);

    return {
      body: { symbol, ...terms },
      facts: { market: marketName(symbol), ...describeTerms(terms, asset) },
    };
  },
});

function actionsOn(market) {
  const { symbol, status, delistAt } = market;
  if (status === "delisted") return [];

  const action = (name, verb, more) => ({
    route: `POST /admin/instruments/{symbol}/${verb}`,
    params: { symbol },
    text: `markets:${name}`,
    about: { market: marketName(symbol) },
    ...more,
  });

  return [
    action("change", "", {
      route: "PATCH /admin/instruments/{symbol}",
      fields: termFields(market),
      review(terms) {
        const body = changesTo(market, terms);

        return { body, facts: describeTerms(body, market.base) };
      },
    }),
    status === "halted"
      ? action("resume", "resume")
      : action("halt", "halt", { isDangerous: true }),
    delistAt
      ? action("keep", "keep")
      : action("delist", "delist", {
          fields: { at: utcTime({ isOptional: true }) },
          isDangerous: true,
        }),
    action("settle", "delist", {
      toBody: () => ({ now: true }),
      isDangerous: true,
    }),
  ];
}

const COLUMNS = [
  column.text("market", ({ symbol }) => <b>{marketName(symbol)}</b>),
  column.text("status", ({ status, delistAt }) => (
    <>
      <Status status={status} /> {formatTime(delistAt)}
    </>
  )),
  column.amount("tickSize"),
  column.amount("lotSize"),
  column.amount("minNotional"),
  column.amount("maxLeverage", showLeverage),
  column.amount("maxPositionSize", showCap),
  column.actions((market) => (
    <ActionMenu name={marketName(market.symbol)} actions={actionsOn(market)} />
  )),
];

const tableOf = (type) => [
  type,
  <PagedTable
    key={type}
    path="/admin/instruments"
    toRows={(markets) => sortBy(filter(markets, { type }), "symbol")}
    namesOf={namesOfMarket}
    empty={t("markets:none")}
    columns={COLUMNS}
  />,
];

export function Markets() {
  const assets = useList("/admin/assets").data?.map(({ asset }) => asset);

  return (
    <Page
      text="markets:page"
      actions={<ActionButton action={assets && listMarket(assets)} />}
    >
      <TextTabs
        text="markets:types"
        tabs={Object.fromEntries(TYPES.map(tableOf))}
      />
    </Page>
  );
}
