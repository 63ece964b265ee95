import { createSlice } from "@reduxjs/toolkit";

/** A slice of plain fields whose one action sets some of them. */
const createRecord = (name, initialState) =>
  createSlice({
    name,
    initialState,
    reducers: {
      changed(state, { payload }) {
        Object.assign(state, payload);
      },
    },
  });

export const preferences = createRecord("preferences", {
  theme: "system",
  language: "system",
  hideBalances: false,
  hideZeroBalances: false,
  // What the user has changed from the chart's defaults.
  chart: {},
  chartOnTrade: false,
  onboardingSeen: false,
  appLock: false,
  // Who has been shown what leverage does.
  leveragePrimedUserIds: [],
  // Whose password the keychain holds. Reading the entry itself would ask for biometrics.
  savedPasswordEmail: null,
});

export const selection = createRecord("selection", {
  subaccountId: null,
  symbol: "SPOT_BTC_USDT",
  mode: "spot",
});

export const connection = createRecord("connection", {
  isForeground: true,
  hasNetwork: true,
  isReachable: true,
  isLive: false,
  arePricesLive: false,
  arePricesStale: false,
});

export const device = createRecord("device", {
  name: "",
  os: "",
  rooted: false,
});

export const preferencesChanged = preferences.actions.changed;
export const selectionChanged = selection.actions.changed;
export const connectionChanged = connection.actions.changed;
export const deviceDescribed = device.actions.changed;

export function selectIsOnline(state) {
  const { hasNetwork, isReachable, isLive } = state.connection;
  return hasNetwork && (isReachable || isLive);
}

const cover = () => "••••";
const leave = (text) => text;

export const selectMask = (state) =>
  state.preferences.hideBalances ? cover : leave;
