export { doubtAbout, readAddress } from "./address.js";
export { readMemo } from "./memo.js";
export { describeNetwork, formatOf, NETWORKS } from "./networks/index.js";
export { readPaymentRequest } from "./paymentRequest.js";
