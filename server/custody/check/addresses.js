import { readAddress, readMemo } from "@tare/rules";
import { trialAddressId } from "../../outside/custody.js";

export const askForAddress = ({ custody, coin }, number) =>
  custody.putAddress(trialAddressId(coin, number), coin);

/** As the exchange tells destinations apart. */
export function placeOf({ address, memo }, { network }) {
  const canonical = readAddress(address, { network }).address ?? address;
  return memo ? `${canonical} with memo ${memo}` : canonical;
}

export async function checkAddresses(check) {
  const { coin, breach } = check;
  const ask = (number) => askForAddress(check, number);

  const answers = [...(await Promise.all([2, 1, 1].map(ask))), await ask(1)];
  for (const { address, memo } of answers) {
    const { refusal } = {
      ...readMemo(memo, coin),
      ...readAddress(address, coin),
    };
    if (refusal) breach(`Tare would not show ${address}. ${refusal.reason}`);
  }

  const [other, ...repeated] = answers.map((given) => placeOf(given, coin));
  const places = [...new Set(repeated)];
  if (places.length > 1) breach(`One id got ${places.join(" and ")}.`);
  if (places.includes(other)) breach(`Two ids got ${other}.`);
}
