import { NETWORKS } from "@tare/rules";

import { ActionButton, ActionMenu } from "../../actions/Actions.js";
import {
  amount,
  changesTo,
  choice,
  line,
  toChoices,
  whole,
} from "../../actions/fields.js";
import { networkName } from "../../format.js";
import { Page } from "../../parts/layout.js";
import { column, PagedTable } from "../../parts/Table.js";
import { Copyable, Status, TwoLines } from "../../parts/values.js";
import { t } from "../../texts.js";

const addAsset = () => ({
  route: "POST /admin/assets",
  text: "markets:assets.add",
  fields: { asset: line({ isNarrow: true }), name: line({ isNarrow: true }) },
});

const termFields = (unit, terms = {}) => ({
  withdrawalFee: amount({ initial: terms.withdrawalFee, unit, isNarrow: true }),
  minWithdrawal: amount({ initial: terms.minWithdrawal, unit, isNarrow: true }),
  decimals: whole({ initial: terms.decimals, isNarrow: true }),
  confirmations: whole({ initial: terms.confirmations, isNarrow: true }),
  contract: line({
    initial: terms.contract,
    isOptional: true,
    whenBlank: null,
  }),
});

function actionsOn(row) {
  const { asset, name, network, networks, withdrawalsPaused } = row;
  const unused = NETWORKS.filter(
    (each) => !networks.some((terms) => terms.network === each),
  );

  const action = (text, route, more) => ({
    route,
    params: { asset },
    text: `markets:assets.${text}`,
    about: { asset, network: network && networkName(network) },
    ...more,
  });

  return [
    network &&
      action(
        "changeNetwork",
        "PATCH /admin/assets/{asset}/networks/{network}",
        {
          params: { asset, network },
          fields: termFields(asset, row),
          toBody: (terms) => changesTo(row, terms),
        },
      ),
    action("addNetwork", "POST /admin/assets/{asset}/networks", {
      fields: {
        network: choice(toChoices(unused, networkName)),
        ...termFields(asset),
      },
    }),
    action("rename", "PATCH /admin/assets/{asset}", {
      fields: { name: line({ initial: name }) },
    }),
    action(
      withdrawalsPaused ? "resume" : "pause",
      "PATCH /admin/assets/{asset}",
      {
        toBody: () => ({ withdrawalsPaused: !withdrawalsPaused }),
        isDangerous: !withdrawalsPaused,
      },
    ),
  ];
}

/** A row for each network of an asset, and one for an asset that has none. */
const toRows = (assets) =>
  assets.flatMap((asset) =>
    asset.networks.length > 0
      ? asset.networks.map((terms) => ({ ...terms, ...asset }))
      : asset,
  );

const COLUMNS = [
  column.text("asset", ({ asset, name }) => (
    <TwoLines first={asset} second={name} />
  )),
  column.text("network", ({ network }) => network && networkName(network)),
  column.text("withdrawals", ({ withdrawalsPaused }) => (
    <Status status={withdrawalsPaused ? "paused" : "active"} />
  )),
  column.text(
    "contract",
    ({ contract }) => contract && <Copyable isShort value={contract} />,
  ),
  column.amount("withdrawalFee"),
  column.amount("minWithdrawal"),
  column.amount("decimals"),
  column.amount("confirmations"),
  column.actions((row) => (
    <ActionMenu
      name={[row.asset, row.network].join(" ")}
      actions={actionsOn(row)}
    />
  )),
];

export function Assets() {
  return (
    <Page text="markets:assets" actions={<ActionButton action={addAsset()} />}>
      <PagedTable
        path="/admin/assets"
        toRows={toRows}
        namesOf={({ asset, name }) => [asset, name]}
        empty={t("markets:assets.none")}
        columns={COLUMNS}
      />
    </Page>
  );
}
