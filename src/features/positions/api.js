import { api } from "../../services";

export const readOrder = (id) => api.get(`/orders/${id}`);

export const readPosition = (id) => api.get(`/positions/${id}`);

export const readLiquidation = (id) => api.get(`/positions/${id}/liquidation`);

export const closePosition = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/close`, body, options);

export const changeMargin = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/margin`, body, options);

export const attachStop = ({ id, ...body }, options) =>
  api.post(`/positions/${id}/stops`, body, options);
