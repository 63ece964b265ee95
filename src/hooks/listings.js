import { MINUTE_MS, SECOND_MS } from "@tare/rules";
import { useCallback } from "react";

import { api, queryKeys } from "../services";
import { useRead } from "./useRead";

const SELDOM_CHANGES = { staleTime: 10 * MINUTE_MS };

// No channel tells when an asset's deposits or withdrawals are paused or resumed.
const WATCHED = { staleTime: 10 * SECOND_MS, refetchInterval: 10 * SECOND_MS };

const NO_NAMES = new Map();
const NAMES = {
  ...SELDOM_CHANGES,
  select: (assets) => new Map(assets.map(({ asset, name }) => [asset, name])),
};

export const useSettings = () =>
  useRead(queryKeys.settings(), () => api.get("/settings"), SELDOM_CHANGES);

const useAssetList = (options) =>
  useRead(queryKeys.assets(), () => api.getAll("/assets"), options);

export const useAssets = () => useAssetList(WATCHED);

/** A map from each asset to its name. */
export const useAssetNames = () => useAssetList(NAMES).data ?? NO_NAMES;

export const useInstruments = (options) =>
  useRead(queryKeys.instruments(), () => api.getAll("/instruments"), {
    ...SELDOM_CHANGES,
    ...options,
  });

export function useInstrument(symbol) {
  const select = useCallback(
    (instruments) => instruments.find((item) => item.symbol === symbol) ?? null,
    [symbol],
  );
  return useInstruments({ select });
}
