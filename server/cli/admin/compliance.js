import { readFile } from "node:fs/promises";
import { Argument } from "commander";
import { callExchange, withPaging } from "./actions.js";
import { path } from "./client.js";

const SWITCHES = {
  deposits: "identityBeforeDeposits",
  leverage: "identityBeforeLeverage",
};

function setCountries(api, typed, { dryRun }) {
  const codes = typed.join(" ").match(/[^\s,;]+/g) ?? typed;
  const body = { blockedCountries: codes.filter((code) => code !== "none") };

  return dryRun
    ? api.post("/admin/compliance/preview", body)
    : api.patch("/admin/compliance", body);
}

export function addComplianceCommands(admin) {
  const compliance = admin
    .command("compliance")
    .description("block countries, and say what needs a verified identity");

  compliance
    .command("show")
    .description("show the rules in force")
    .action(callExchange((api) => api.get("/admin/compliance")));

  compliance
    .command("countries <codes...>")
    .description(
      'replace the blocked countries with these two-letter codes, or "none"',
    )
    .option("--dry-run", "only count their users")
    .action(callExchange(setCountries));

  compliance
    .command("identity")
    .description("say whether a verified identity is needed first")
    .addArgument(new Argument("<before>").choices(Object.keys(SWITCHES)))
    .addArgument(new Argument("<state>").choices(["on", "off"]))
    .action(
      callExchange((api, before, state) =>
        api.patch("/admin/compliance", { [SWITCHES[before]]: state === "on" }),
      ),
    );
}

export function addBlockedAddressCommands(admin) {
  const route = "/admin/blocked-addresses";
  const addresses = admin
    .command("blocked-addresses")
    .description("keep withdrawals from going to some addresses");
  const adding = (usage) =>
    addresses
      .command(usage)
      .option("--label <text>", "such as the list's source")
      .option("--dry-run", "only tell what would be blocked");

  withPaging(addresses.command("list [start]"))
    .description("list them, or those that start so")
    .action(
      callExchange((api, q = "", options) => api.get(route, { q, ...options })),
    );

  adding("add <addresses...>")
    .description("block these")
    .action(
      callExchange((api, typed, options) =>
        api.post(route, { text: typed.join("\n"), ...options }),
      ),
    );

  adding("import <file>")
    .description("block every address in a CSV or text file")
    .action(
      callExchange(async (api, file, options) =>
        api.post(route, { file: await readFile(file, "base64"), ...options }),
      ),
    );

  addresses
    .command("remove <address>")
    .description("take one off the list")
    .action(
      callExchange((api, address) => api.delete(route + path`/${address}`)),
    );
}
