import { api } from "../../services";

export const sendConversion = (body, options) =>
  api.post("/conversions", body, options);

export const sendConversions = (body, options) =>
  api.post("/conversions/batch", body, options);

export const startRecurringBuy = (body, options) =>
  api.post("/recurring-buys", body, options);

export const changeRecurringBuy = ({ id, ...body }, options) =>
  api.patch(`/recurring-buys/${id}`, body, options);

export const deleteRecurringBuy = ({ id }, options) =>
  api.delete(`/recurring-buys/${id}`, options);
