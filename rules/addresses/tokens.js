import { FORMATS } from "./networks/index.js";

/** The listed or well-known token whose contract is at a canonical address, if any. */
export function findToken(address, { network, tokens = [] }) {
  const { decode, knownTokens } = FORMATS[network];
  const listed = tokens.filter(
    (token) => token.network === network && token.contract,
  );

  return [...listed, ...knownTokens].find(
    ({ contract }) => decode(contract).address === address,
  );
}
