import { callExchange } from "./actions.js";
import { path } from "./client.js";

export function addKeyCommands(admin) {
  const keys = admin
    .command("keys")
    .description("manage liquidity providers' API keys");

  keys
    .command("grant <key-id> <scopes...>")
    .description(
      "grant the quote scope, the index scope or both, from the key's next token on",
    )
    .option("--source-name <name>", "the public name beside its index prices")
    .action(
      callExchange((api, keyId, scopes, { sourceName }) =>
        api.post(path`/admin/api-keys/${keyId}/scopes`, { scopes, sourceName }),
      ),
    );

  keys
    .command("revoke <key-id>")
    .description("end a key at once")
    .action(
      callExchange((api, keyId) => api.delete(path`/admin/api-keys/${keyId}`)),
    );
}
