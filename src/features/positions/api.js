import { api } from "../../services";

export const readOrder = (id) => api.get(`/orders/${id}`);

export const readPosition = (id) => api.get(`/positions/${id}`);

export const readLiquidation = (id) => api.get(`/positions/${id}/liquidation`);

export const readQueuePlaces = (subaccountId) =>
  api.getAll("/deleveraging-queue", { subaccountId });

export const closePosition = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/close`, body, options);

export const changeMargin = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/margin`, body, options);

export const reversePosition = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/reverse`, body, options);

export const closePositions = (body, options) =>
  api.post("/positions/close", body, options);

export const setStops = ({ id, ...body }, options) =>
  api.put(`/positions/${id}/stops`, body, options);
