import { useNavigation, useRoute } from "@react-navigation/native";
import { COLLATERAL, shortfall } from "@tare/rules";

import { positiveUnits } from "../../../helpers/amounts";
import { useActiveSubaccount, useDraft } from "../../../hooks";
import { useAvailable, useLiveSubaccount } from "../../../shared/subaccounts";
import { isOnOffer } from "../../markets";
import { useConversion, useNewRecurringBuy } from "./confirmations";

export const ONCE = "once";

const FIRST_COIN = "BTC";

const coinsOf = (instruments) =>
  instruments
    .filter((instrument) => instrument.type === "spot" && isOnOffer(instrument))
    .map(({ base }) => base);

function pairOf({ asset, from = asset ?? COLLATERAL, to }, coins) {
  const usualCoin = coins.includes(FIRST_COIN) ? FIRST_COIN : coins[0];
  const usual = from === COLLATERAL ? (usualCoin ?? FIRST_COIN) : COLLATERAL;

  return { from, to: to ?? usual };
}

/**
 * The choices are the route's params: `subaccountId`, `from` (or `asset`), `to` and `frequency`. `receive` asks for
 * the amount to be filled in that buys so much of `to`, and the field is empty until it has been.
 */
export function useConvertForm(instruments) {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const active = useActiveSubaccount();

  const coins = coinsOf(instruments);
  const { from, to } = pairOf(params, coins);
  const subaccountId = useLiveSubaccount(
    params.subaccountId ?? active.subaccountId,
  )?.id;
  const available = useAvailable(subaccountId, from);

  // One draft has each asset's amount, so a late answer clears what was paid, whichever asset shows by then.
  const field = `amount:${from}`;
  const [{ [field]: drafted = "" }, change, clear] = useDraft("convert");
  const text = params.receive ? "" : drafted;
  const amount = positiveUnits(text);

  const conversion = useConversion(clear);
  const recurringBuy = useNewRecurringBuy(clear);
  const writes = [conversion.write, recurringBuy.write];
  const isUnsettled = writes.some((write) => write.isUnsettled);

  function choose(choices) {
    writes.forEach((write) => write.clearError());
    if (params.receive) change({ [field]: "" });
    navigation.setParams({ receive: undefined, ...choices });
  }

  function setText(typed) {
    writes.forEach((write) => write.clearError());
    if (params.receive) choose({});
    change({ [field]: typed });
  }

  const canRepeat = from === COLLATERAL;
  // The socket may lower the balance before the conversion's own answer arrives.
  const isChecked = amount && available !== undefined && !isUnsettled;

  return {
    assets: [COLLATERAL, ...coins],
    subaccountId,
    from,
    to,
    canRepeat,
    frequency: (canRepeat && params.frequency) || ONCE,
    receive: params.receive,
    text,
    amount,
    available,
    shortfall: isChecked ? shortfall(amount, available, from) : null,
    conversion,
    recurringBuy,
    isUnsettled,
    choose,
    setText,
    setSubaccount: (id) =>
      choose({ subaccountId: id, receive: params.receive }),
    setFrom: (asset) => choose({ from: asset, to: asset === to ? from : to }),
    setTo: (asset) => choose({ from: asset === from ? to : from, to: asset }),
    swap: () => choose({ from: to, to: from }),
  };
}
