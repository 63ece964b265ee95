import { checkClosing, closeAccount } from "./accounts/closing.js";
import {
  createSubaccount,
  deleteSubaccount,
  renameSubaccount,
} from "./accounts/subaccounts.js";
import {
  freezeUser,
  openAccount,
  setCompliance,
  setStanding,
} from "./accounts/users.js";
import { convert } from "./conversions/converting.js";
import {
  convertEach,
  previewSmallBalances,
} from "./conversions/small-balances.js";
import { readLimits, setLimits } from "./limits/setting.js";
import { delistMarket, keepMarket } from "./markets/delisting.js";
import { haltMarket, resumeMarket } from "./markets/halting.js";
import { readMarkets, saveInstrument, saveSetting } from "./markets/listing.js";
import { publishIndex, tick } from "./markets/price-updates.js";
import { reopenMarkets } from "./markets/reopening.js";
import { amendOrder } from "./orders/amending.js";
import { batchOrders, closePositions } from "./orders/batches.js";
import { cancelAfter } from "./orders/cancel-timers.js";
import {
  cancelAllOrders,
  cancelOrder,
  placeOrder,
} from "./orders/placement.js";
import { endQuotes, replaceQuotes } from "./orders/quotes.js";
import { closePosition } from "./positions/closing.js";
import { changeMargin } from "./positions/margin.js";
import { reversePosition } from "./positions/reversing.js";
import { setPositionCap } from "./risk/exposure.js";
import { suspendLane, work } from "./scheduler.js";
import { attachStop, setStops } from "./stops/editing.js";
import {
  dropDeposit,
  recordDeposit,
  releaseDeposits,
  resolveDeposit,
} from "./wallet/deposits.js";
import { payRewards } from "./wallet/rewards.js";
import { stake, unstake } from "./wallet/staking.js";
import { moveHouseFunds, transfer } from "./wallet/transfers.js";
import { checkWithdrawal } from "./wallet/withdrawal-terms.js";
import {
  cancelWithdrawal,
  rejectWithdrawal,
  releaseWithdrawal,
  requestWithdrawal,
  sendWithdrawal,
  settleWithdrawal,
} from "./wallet/withdrawals.js";

/** Each handler takes the state and the command, checks before it changes anything, and gives plain records. */
export const HANDLERS = {
  openAccount,
  checkClosing,
  closeAccount,
  freezeUser,
  setCompliance,
  setStanding,
  createSubaccount,
  renameSubaccount,
  deleteSubaccount,
  readLimits,
  setLimits,

  placeOrder,
  cancelOrder,
  cancelAllOrders,
  cancelAfter,
  batchOrders,
  amendOrder,

  closePosition,
  closePositions,
  reversePosition,
  changeMargin,
  attachStop,
  setStops,

  convert,
  convertEach,
  previewSmallBalances,

  replaceQuotes,
  endQuotes,
  publishIndex,

  transfer,
  recordDeposit,
  dropDeposit,
  releaseDeposits,
  resolveDeposit,
  checkWithdrawal,
  requestWithdrawal,
  releaseWithdrawal,
  rejectWithdrawal,
  cancelWithdrawal,
  sendWithdrawal,
  settleWithdrawal,

  stake,
  unstake,
  payRewards,

  saveInstrument,
  haltMarket,
  resumeMarket,
  delistMarket,
  keepMarket,
  setPositionCap,
  saveSetting,
  moveHouseFunds,

  tick,
  work,
  suspendLane,
  reopenMarkets,
  nextSlice: () => null,
  readMarkets,
  moveCheckpoint: () => null,
  closeKey: () => null,
};
