import { api } from "../../services";

export const readMe = () => api.get("/me");

export const changeNotifications = (notifications) =>
  api.patch("/me", { notifications });

export const closeAccount = (body) => api.delete("/me", { body });

export const submitIdentity = (identity) => api.post("/kyc", identity);

export const beginTwoFactor = () => api.post("/auth/2fa/setup");

export const turnOnTwoFactor = (code) => api.post("/auth/2fa/verify", { code });

export const renewRecoveryCodes = (proof) =>
  api.post("/auth/2fa/recovery-codes", proof);

export const turnOffTwoFactor = (proof) => api.post("/auth/2fa/disable", proof);

export const changePassword = (body) => api.post("/auth/password/change", body);

export const listSessions = () => api.getAll("/sessions");

export const signOutSession = ({ id }) => api.delete(`/sessions/${id}`);

export const listApiKeys = () => api.getAll("/api-keys");

export const createApiKey = (body) => api.post("/api-keys", body);

export const deleteApiKey = ({ id }) => api.delete(`/api-keys/${id}`);

export const createSubaccount = ({ name }, options) =>
  api.post("/subaccounts", { name }, options);

export const renameSubaccount = ({ id, name }) =>
  api.patch(`/subaccounts/${id}`, { name });

export const deleteSubaccount = ({ id }) => api.delete(`/subaccounts/${id}`);

export const readReferral = () => api.get("/referral");
