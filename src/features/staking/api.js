import { api } from "../../services";

export const sendStake = (body, options) => api.post("/stake", body, options);

export const sendUnstake = (body, options) =>
  api.post("/unstake", body, options);
