import { api } from "../../services";

export const sendTransfer = (body, options) =>
  api.post("/transfers", body, options);

export const sendWithdrawal = (body, options) =>
  api.post("/withdrawals", body, options);

export const downloadCsv = (path, query, onReceive) =>
  api.get(path, query, { asText: true, onReceive });
