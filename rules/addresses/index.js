export { readAddress } from "./address.js";
export { readMemo } from "./memo.js";
export { NETWORKS } from "./networks/index.js";
export { readPaymentRequest } from "./paymentRequest.js";
