import { ActionButton, RowButton } from "../../actions/Actions.js";
import { several } from "../../actions/fields.js";
import { call } from "../../api/client.js";
import { useRead } from "../../api/queries.js";
import { countryName, formatAmount } from "../../format.js";
import { Page, Panel } from "../../parts/layout.js";
import { Loaded } from "../../parts/states.js";
import { column, Table } from "../../parts/Table.js";
import { Status, TwoLines } from "../../parts/values.js";
import { t } from "../../texts.js";
import { countryChoices } from "./countries.js";

const CHANGE = "PATCH /admin/compliance";
const IDENTITY_RULES = ["identityBeforeDeposits", "identityBeforeLeverage"];

/** The API takes the whole list, so a change starts from the latest one, not from what this page once read. */
const latestCountries = async () =>
  (await call("GET /admin/compliance")).blockedCountries ?? [];

const block = (blocked) => ({
  route: CHANGE,
  text: "compliance:block",
  isDangerous: true,
  fields: {
    // Saving none is a decision too, the first time.
    countries: several(
      countryChoices().filter(({ value }) => !blocked?.includes(value)),
      { isOptional: !blocked, whenBlank: [] },
    ),
  },
  toBody: async ({ countries }) => ({
    blockedCountries: [...(await latestCountries()), ...countries],
  }),
  async review({ countries }) {
    const { items } = await call("POST /admin/compliance/preview", {
      body: { blockedCountries: countries },
    });

    return {
      facts: {
        countries:
          countries.map(countryName).join(", ") || t("compliance:noCountries"),
        customersThere:
          formatAmount(items.reduce((sum, { users }) => sum + users, 0)) +
          (items.some(({ hasMore }) => hasMore) ? "+" : ""),
      },
    };
  },
});

const unblock = (country) => ({
  route: CHANGE,
  item: country,
  text: "compliance:unblock",
  about: { country: countryName(country) },
  toBody: async () => ({
    blockedCountries: (await latestCountries()).filter(
      (each) => each !== country,
    ),
  }),
});

const toggle = ({ rule, isOn }) => ({
  route: CHANGE,
  item: rule,
  text: isOn ? "compliance:turnOff" : "compliance:turnOn",
  about: {
    rule: t(`compliance:${rule}.title`),
    effect: t(`compliance:${rule}.hint`),
  },
  toBody: () => ({ [rule]: !isOn }),
});

const COUNTRY_COLUMNS = [
  column.text("country", ({ label }) => <b>{label}</b>),
  column.text("countryCode", ({ value }) => value),
  column.actions(({ value }) => <RowButton action={unblock(value)} />),
];

function Countries({ blocked }) {
  return (
    <Panel
      title={t("compliance:countries.title")}
      hint={t("compliance:countries.hint")}
      actions={<ActionButton action={block(blocked)} />}
    >
      <Table
        rows={countryChoices().filter(({ value }) => blocked?.includes(value))}
        empty={t(
          blocked
            ? "compliance:countries.none"
            : "compliance:countries.undecided",
        )}
        columns={COUNTRY_COLUMNS}
      />
    </Panel>
  );
}

const RULE_COLUMNS = [
  column.prose("rule", ({ rule }) => (
    <TwoLines
      first={t(`compliance:${rule}.title`)}
      second={t(`compliance:${rule}.hint`)}
    />
  )),
  column.text("status", ({ isOn }) => (
    <Status status={isOn ? "active" : "off"} />
  )),
  column.actions((row) => <RowButton action={toggle(row)} />),
];

function IdentityRules({ policy }) {
  return (
    <Panel title={t("compliance:identity")}>
      <Table
        rows={IDENTITY_RULES.map((rule) => ({ rule, isOn: policy[rule] }))}
        columns={RULE_COLUMNS}
      />
    </Panel>
  );
}

export function Compliance() {
  return (
    <Page text="compliance:page">
      <Loaded query={useRead("/admin/compliance")}>
        {(policy) => (
          <>
            <Countries blocked={policy.blockedCountries} />
            <IdentityRules policy={policy} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
