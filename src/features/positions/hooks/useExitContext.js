import { unitsOrNull } from "../../../helpers/amounts";
import { useExchange, useStake } from "../../../hooks";
import { useLiveMarket, useOwnOrders } from "../../trade";

/** What a close or a stop is previewed against. `market` is null while the sheet is closed. */
export function useExitContext({ position, instrument, visible }) {
  const { data: stake } = useStake();
  const { tierAt } = useExchange();
  const openOrders = useOwnOrders(instrument);
  const live = useLiveMarket(visible ? instrument : null);
  const market = live && {
    ...live,
    markPrice: live.markPrice ?? unitsOrNull(position.markPrice),
  };

  return { position, market, openOrders, tier: tierAt(stake?.tier ?? 0) };
}
