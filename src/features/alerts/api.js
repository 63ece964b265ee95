import { api } from "../../services";

export const readAlerts = () => api.getAll("/alerts");

export const setAlert = (body, options) => api.post("/alerts", body, options);

export const deleteAlert = ({ id }, options) =>
  api.delete(`/alerts/${id}`, options);
