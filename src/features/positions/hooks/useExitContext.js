import { MODES } from "@tare/rules";

import { unitsOrNull } from "../../../helpers/amounts";
import { useExchange, useStake } from "../../../hooks";
import { useLiveMarket, useOwnOrders } from "../../trade";

/** What a close or a stop is previewed against. `market` is null while the sheet is closed, or for an unknown mode. */
export function useExitContext({ position, instrument, visible }) {
  const { data: stake } = useStake();
  const { tierAt } = useExchange();
  const openOrders = useOwnOrders(instrument);
  const live = useLiveMarket(
    visible && position.mode in MODES ? instrument : null,
  );
  const market = live && {
    ...live,
    markPrice: live.markPrice ?? unitsOrNull(position.markPrice),
  };

  return { position, market, openOrders, tier: tierAt(stake?.tier ?? 0) };
}
