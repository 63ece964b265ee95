import { api } from "../../services";

export const sendTransfer = (body, options) =>
  api.post("/transfers", body, options);

export const sendWithdrawal = (body, options) =>
  api.post("/withdrawals", body, options);

export const cancelWithdrawal = ({ id }, options) =>
  api.delete(`/withdrawals/${id}`, options);

export const saveAddress = (body, options) =>
  api.post("/address-book", body, options);

export const renameAddress = ({ id, name }, options) =>
  api.patch(`/address-book/${id}`, { name }, options);

export const removeAddress = ({ id }, options) =>
  api.delete(`/address-book/${id}`, options);

export const setAllowlist = (body, options) =>
  api.put("/allowlist", body, options);

export const readDepositAddress = (place) =>
  api.post("/deposit-addresses", place);

export const checkDestination = (route) =>
  api.post("/withdrawals/destination", route);

export const previewWithdrawal = (payment) =>
  api.post("/withdrawals/preview", payment);

export const downloadCsv = (path, query, onReceive) =>
  api.get(path, query, { asText: true, onReceive });
