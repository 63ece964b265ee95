import { useMemo } from "react";

import { useAlertOpener } from "../../alerts";
import { PriceChart } from "../../chart";
import { isOnOffer } from "../../markets";
import { EditOrderSheet, isEditable, useOrderEditor } from "../../trade";

/** The chart, with what can be done from it. Its screen has the `AlertSheet`. */
export const TradingChart = ({ instrument, ...chart }) => {
  const open = useOrderEditor();
  const editor = useMemo(() => ({ isEditable, open }), [open]);

  const openAlert = useAlertOpener();
  const setAlert = (suggested) =>
    openAlert({ symbol: instrument.symbol, suggested });

  return (
    <>
      <PriceChart
        editor={editor}
        instrument={instrument}
        onAlert={isOnOffer(instrument) && setAlert}
        {...chart}
      />
      <EditOrderSheet />
    </>
  );
};
