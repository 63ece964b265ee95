import { lruMemoize } from "@reduxjs/toolkit";

import { useRepaintWith } from "./useRulesMarket";

export const asText = lruMemoize((figures) =>
  JSON.stringify(figures, (name, value) =>
    typeof value === "bigint" ? String(value) : value,
  ),
);

/** What the order as typed would do, or null. Only the parts that show it follow the market, never the whole form. */
export function useFormPreview({ instrument, peekPreview }) {
  useRepaintWith(instrument, () => asText(peekPreview()));

  return peekPreview();
}
