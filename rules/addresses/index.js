export { readAddress } from "./address.js";
export { readMemo } from "./memo.js";
export { readPaymentRequest } from "./paymentRequest.js";
