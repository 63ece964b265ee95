import { api } from "../../services";

export const placeOrder = (order, options) =>
  api.post("/orders", order, options);

export const editStop = ({ id, ...changes }, options) =>
  api.patch(`/orders/${id}`, changes, options);

export const cancelOrder = (id, options) =>
  api.delete(`/orders/${id}`, options);

export const cancelAllOrders = (subaccountId, options) =>
  api.delete("/orders", { query: { subaccountId }, ...options });
