/** What an installed app can say of a network that is newer than itself. The server judges the address. */
export const unfamiliarFormat = ({
  network,
  name,
  coin,
  needsMemo,
  takesMemo,
}) => ({
  name: name ?? network,
  coin: coin ?? network.toUpperCase(),
  schemes: [],
  burnAddresses: [],
  knownTokens: [],
  decode: (text) => ({ address: text }),
  readRequest: (path, parameters) =>
    parameters.size > 0
      ? { problem: "malformed_request" }
      : { recipient: path },

  ...((takesMemo || needsMemo) && {
    readMemo: (text) =>
      needsMemo && text === ""
        ? { problem: "tag_required" }
        : { memo: text || null },
  }),
});
