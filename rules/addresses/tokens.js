import { formatOf } from "./networks/index.js";

/** The listed or well-known token whose contract is at a canonical address, if any. */
export function findToken(address, terms) {
  const { network, tokens = [] } = terms;
  const { decode, knownTokens } = formatOf(terms);
  const listed = tokens.filter(
    (token) => token.network === network && token.contract,
  );

  return [...listed, ...knownTokens].find(
    ({ contract }) => decode(contract).address === address,
  );
}
