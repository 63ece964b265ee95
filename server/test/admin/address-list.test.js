import assert from "node:assert/strict";
import { test } from "node:test";
import { readAddressList } from "../../features/admin/compliance/address-list.js";

const ADDRESSES = [
  "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4",
  "1BoatSLRHtKNngkdXEeobR76b53LETtpyT",
  "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed",
  "TUoHaVjx7n5xz8LwPRDckgFrDWhMhuSuJM",
  "5oNDL3swdJJF1g9DzJiZ4ynHXgszjAEpUkxVYejchzrY",
  "rDTXLQ7ZKZVKz33zJbHjgVShjsBnqMBhmN",
];

const each = (write, separator = "\n") => ADDRESSES.map(write).join(separator);
const lower = (text) => text.toLowerCase();

const SAVED_AS = {
  lines: each(String),
  "lines of old Macs": each(String, "\r"),
  "a spreadsheet": `sep=;\r\nName;Address\r\n${each((address) => `"Doe; J";="${address}"`, "\r\n")}`,
  "numbered rows": each((address, at) => `#${at},${address}`),
  "lines with comments": `# Our list\n${each((address) => `${address} # seen in May`)}`,
  JSON: JSON.stringify(ADDRESSES),
  "small letters": each(lower),
  capitals: each((address) => address.toUpperCase()),
  "text with unseen marks": each((address) =>
    address.replace(/.{10}/g, "$&\u200b"),
  ),
  "a sanctions list": `1,"DOE, J",-0- ,"Tax ID # 12345678901234567890; ${each((address) => `Digital Currency Address - XBT ${address}`, "; alt. ")}."\r\n\u001a`,
};

for (const [form, list] of Object.entries(SAVED_AS)) {
  test(`every address is found in ${form}`, async () => {
    const { addresses, skipped } = await readAddressList(list);

    assert.deepEqual(
      [addresses.map(lower), skipped],
      [ADDRESSES.map(lower), []],
    );
  });
}

test("what looks like an address and is left out is named with its line", async () => {
  const [, bitcoin, ethereum, tron] = ADDRESSES;
  const lines = [
    "address",
    ethereum,
    lower(ethereum),
    "",
    `# ${tron}`,
    bitcoin.replace("Boat", "Goat"),
    ethereum.slice(0, 12),
  ];
  const { skipped, ...counts } = await readAddressList(lines.join("\r\n"));

  assert.deepEqual(counts, {
    addresses: [ethereum],
    repeated: 1,
    linesWithout: 1,
  });
  assert.deepEqual(
    skipped.map(({ line, problem }) => [line, problem]),
    [
      [5, "comment"],
      [6, "checksum"],
      [7, "unknown_format"],
    ],
  );
});
