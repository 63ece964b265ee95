import groupBy from "lodash/groupBy.js";
import pick from "lodash/pick.js";

import { ActionButton } from "../../actions/Actions.js";
import { amount, choice } from "../../actions/fields.js";
import { useList } from "../../api/queries.js";
import { formatAmount, networkName } from "../../format.js";
import { Facts } from "../../parts/Facts.js";
import { Page, Panel, TextTabs } from "../../parts/layout.js";
import { QrCode } from "../../parts/QrCode.js";
import { Loaded } from "../../parts/states.js";
import { column, WholeTable } from "../../parts/Table.js";
import { Copyable } from "../../parts/values.js";
import { t } from "../../texts.js";
import { accountName, findPayee, OWN_ACCOUNTS, payeeFields } from "./payee.js";

const ACCOUNTS = [...OWN_ACCOUNTS, "suspense", "clearing", "custody"];

const move = (from, balances) => ({
  route: "POST /admin/house/transfers",
  item: from,
  text: "markets:house.move",
  about: { account: accountName(from) },
  isDangerous: true,
  fields: {
    asset: choice(
      balances.map((each) => ({
        value: each.asset,
        label: t("markets:house.available", each),
      })),
    ),
    amount: amount(),
    ...payeeFields(),
  },
  async review(values) {
    const coins = pick(values, "asset", "amount");
    const payee = await findPayee(values);

    return {
      body: { from, to: payee.to, ...coins },
      facts: {
        amount: formatAmount(coins.amount, coins),
        from: accountName(from),
        to: payee.name,
      },
    };
  },
});

function FundingAddress({ answer: { asset, network, address, memo } }) {
  return (
    <>
      <QrCode value={address} />
      <Facts
        isBoxed
        facts={{
          asset,
          network: networkName(network),
          address: <Copyable value={address} />,
          memo: memo && <Copyable value={memo} />,
        }}
      />
    </>
  );
}

const coinsOf = ({ asset, networks }) =>
  networks.map(({ network, name }) => ({
    value: JSON.stringify({ asset, network }),
    label: t("markets:house.coin", { asset, network: name }),
  }));

const fund = (account, assets) => ({
  route: "POST /admin/house/{account}/deposit-addresses",
  params: { account },
  text: "markets:house.fund",
  about: { account: accountName(account) },
  fields: { asset: choice(assets.flatMap(coinsOf)) },
  toBody: ({ asset }) => JSON.parse(asset),
  Result: FundingAddress,
});

function Account({ account, balances = [] }) {
  const assets = useList("/admin/assets").data;
  const actions = (
    <>
      <ActionButton
        variant="light"
        action={balances.length > 0 && move(account, balances)}
      />
      <ActionButton action={assets && fund(account, assets)} />
    </>
  );

  return (
    <Panel
      title={accountName(account)}
      hint={t(`markets:house.uses.${account}`)}
      actions={OWN_ACCOUNTS.includes(account) && actions}
    >
      <WholeTable
        rows={balances}
        namesOf={({ asset }) => [asset]}
        empty={t("markets:house.none")}
        columns={[
          column.text("asset"),
          column.amount("available"),
          column.amount("locked"),
        ]}
      />
    </Panel>
  );
}

function tabsOf(balances) {
  const byAccount = groupBy(balances, "account");

  return Object.fromEntries(
    ACCOUNTS.map((account) => [
      account,
      <Account key={account} account={account} balances={byAccount[account]} />,
    ]),
  );
}

export function House() {
  return (
    <Page text="markets:house">
      <Loaded query={useList("/admin/house")}>
        {(balances) => (
          <TextTabs text="markets:house.accounts" tabs={tabsOf(balances)} />
        )}
      </Loaded>
    </Page>
  );
}
