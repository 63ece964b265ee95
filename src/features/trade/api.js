import { api } from "../../services";

export const placeOrder = (order, options) =>
  api.post("/orders", order, options);

export const editOrder = ({ id, ...changes }, options) =>
  api.patch(`/orders/${id}`, changes, options);

export const cancelOrder = (id, options) =>
  api.delete(`/orders/${id}`, options);

export const cancelAllOrders = (query, options) =>
  api.delete("/orders", { query, ...options });

export const readLimits = (subaccountId) =>
  api.get(`/subaccounts/${subaccountId}/limits`);

export const saveLimits = ({ subaccountId, ...limits }, options) =>
  api.put(`/subaccounts/${subaccountId}/limits`, limits, options);

export async function readHasHadPosition() {
  const subaccounts = await api.getAll("/subaccounts");
  const pages = await Promise.all(
    subaccounts.flatMap(({ id }) =>
      ["open", "closed"].map((state) =>
        api.get("/positions", { subaccountId: id, state, limit: 1 }),
      ),
    ),
  );

  return pages.some(({ items }) => items.length > 0);
}
