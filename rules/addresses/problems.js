const REASONS = {
  empty: () => "Enter an address.",
  malformed: ({ name, shape }) =>
    `This is not a valid ${name} address. ${shape}`,
  inner_space: () => "This address has a space or a line break inside it.",
  bad_character: ({ name, character }) =>
    `${name} addresses of this kind never contain "${character}". Check for a typing mistake.`,
  checksum: () =>
    "This address fails its checksum, so a character is wrong or missing. Copy it again.",
  mixed_case: () =>
    "This address mixes capital and small letters. A bc1 address is all in one letter case.",
  testnet: ({ name }) =>
    `This is a testnet address. Withdrawals go to the ${name} main network.`,
  undefined_witness: () =>
    "This address uses a witness version or length that Bitcoin has not defined. Anyone could take coins sent to it.",
  wrong_network: ({ name, otherName }) =>
    `This is for ${otherName}, but the chosen network is ${name}.`,
  wrong_chain: ({ name, chainId }) =>
    `This is for chain ${chainId}, but the chosen network is ${name}.`,
  burn_address: () =>
    "This is a burn or system address. Coins sent to it are lost.",
  token_contract: ({ asset }) =>
    `This is the ${asset} token contract, not a wallet. Coins sent to it are lost.`,
  x_address: () =>
    "This is an X-address. Enter the address that starts with r, and its tag separately.",

  tag_required: () =>
    "Enter the destination tag, or confirm that there is none.",
  bad_tag: ({ maxTag }) =>
    `A destination tag is a whole number from 0 to ${maxTag}.`,
  bad_memo: ({ maxLength }) =>
    `A memo is one line of at most ${maxLength} characters.`,
  memo_not_supported: ({ name }) => `${name} withdrawals carry no memo.`,

  malformed_request: ({ name }) =>
    `This is not a readable ${name} address or payment request.`,
  unsupported_request: () =>
    "This request asks for more than a plain transfer, so a withdrawal cannot pay it.",
  wrong_asset: ({ asset, otherAsset }) =>
    `This request is for ${otherAsset}, but the chosen asset is ${asset}.`,
  bad_amount: () => "The amount in this request is not a valid amount.",
  too_precise: () =>
    "The amount in this request has more decimals than can be sent.",
};

/** Turns `{ problem, ...facts }` into the answer that callers get: `{ problem, reason }`. */
export const explain = ({ problem, ...facts }, format) => ({
  problem,
  reason: REASONS[problem]({ ...format, ...facts }),
});
