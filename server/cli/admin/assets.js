import { Option } from "commander";
import { callExchange } from "./actions.js";
import { path } from "./client.js";

const TERMS = [
  [
    "--withdrawal-fee <amount>",
    "what a withdrawal costs the user, in the asset",
    String,
  ],
  ["--min-withdrawal <amount>", "the least that can be withdrawn", String],
  ["--decimals <count>", "the asset's decimals on this network", Number],
  [
    "--confirmations <count>",
    "how many the custodian waits for, as shown to users",
    Number,
  ],
];

function withTerms(command, { areRequired }) {
  for (const [flags, description, parse] of TERMS) {
    command.addOption(
      new Option(flags, description)
        .argParser(parse)
        .makeOptionMandatory(areRequired),
    );
  }
  return command.option(
    "--contract <address>",
    "a token's contract; withdrawals to it are refused",
  );
}

async function listAssets(api) {
  const { items } = await api.get("/admin/assets");

  return {
    items: items.map((asset) => ({
      ...asset,
      networks: asset.networks.map(({ network }) => network),
    })),
    next: null,
  };
}

export function addAssetCommands(admin) {
  const assets = admin
    .command("assets")
    .description("list assets and offer them on networks");

  assets
    .command("list")
    .description("list all assets")
    .action(callExchange(listAssets));

  assets
    .command("show <asset>")
    .description("show an asset and its terms on each network")
    .action(
      callExchange((api, asset) => api.get(path`/admin/assets/${asset}`)),
    );

  assets
    .command("add <asset> <name>")
    .description("list a new asset, such as: add BTC Bitcoin")
    .action(
      callExchange((api, asset, name) =>
        api.post("/admin/assets", { asset, name }),
      ),
    );

  assets
    .command("rename <asset> <name>")
    .description("change the name that users see")
    .action(
      callExchange((api, asset, name) =>
        api.patch(path`/admin/assets/${asset}`, { name }),
      ),
    );

  withTerms(assets.command("add-network <asset> <network>"), {
    areRequired: true,
  })
    .description(
      "offer deposits and withdrawals on a network, such as ethereum",
    )
    .action(
      callExchange((api, asset, network, terms) =>
        api.post(path`/admin/assets/${asset}/networks`, { network, ...terms }),
      ),
    );

  withTerms(assets.command("change-network <asset> <network>"), {
    areRequired: false,
  })
    .description("change an asset's terms on a network")
    .action(
      callExchange((api, asset, network, terms) =>
        api.patch(path`/admin/assets/${asset}/networks/${network}`, terms),
      ),
    );
}
