import { bitcoin } from "./bitcoin.js";
import { evmFormat } from "./evm.js";
import { EVM_CHAINS } from "./evmChains.js";
import { solana } from "./solana.js";
import { tron } from "./tron.js";
import { unfamiliarFormat } from "./unfamiliar.js";
import { xrp } from "./xrp.js";

/**
 * The format of each network. Any of its functions may answer `{ problem }` instead.
 * - `decode(text)`: `{ address, account, doubt }`: the canonical text, the bytes that name the owner, and why a
 *   typing mistake would have passed, if it would.
 * - `readRequest(path, parameters)`: `{ recipient, token, amount, atomicAmount, memo }`, still unchecked.
 * - `mayRepeat(parameter)`, where a request may give one twice. The first is taken.
 * - `readMemo(text)`, where transfers carry one: `{ memo }`.
 */
export const FORMATS = {
  bitcoin,
  ...Object.fromEntries(
    Object.entries(EVM_CHAINS).map(([network, chain]) => [
      network,
      evmFormat(chain),
    ]),
  ),
  tron,
  solana,
  xrp,
};

export const NETWORKS = Object.keys(FORMATS);

/** `terms` are `{ network }` and, for a network that only the server knows, what its `describeNetwork` gave. */
export function formatOf(terms) {
  if (NETWORKS.includes(terms.network)) return FORMATS[terms.network];

  return terms.chainId ? evmFormat(terms) : unfamiliarFormat(terms);
}

export function describeNetwork(terms) {
  const {
    name,
    coin,
    tokenStandard = null,
    chainId = null,
    readMemo,
  } = formatOf(terms);

  return { name, coin, tokenStandard, chainId, takesMemo: Boolean(readMemo) };
}
