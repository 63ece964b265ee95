import { api } from "../../services";

export const readMe = () => api.get("/me");

export const changeNotifications = (notifications) =>
  api.patch("/me", { notifications });

export const closeAccount = (body) => api.delete("/me", { body });

export const submitIdentity = (identity, options) =>
  api.post("/kyc", identity, options);

export const beginTwoFactor = () => api.post("/auth/2fa/setup");

export const turnOnTwoFactor = (code) => api.post("/auth/2fa/verify", { code });

export const renewRecoveryCodes = (proof) =>
  api.post("/auth/2fa/recovery-codes", proof);

export const turnOffTwoFactor = (proof) => api.post("/auth/2fa/disable", proof);

export const changePassword = (body) => api.post("/auth/password/change", body);

export const listSessions = () => api.getAll("/sessions");

export const signOutSession = ({ id }, options) =>
  api.delete(`/sessions/${id}`, options);

export const listApiKeys = () => api.getAll("/api-keys");

export const createApiKey = (body) => api.post("/api-keys", body);

export const deleteApiKey = ({ id }, options) =>
  api.delete(`/api-keys/${id}`, options);

export const createSubaccount = ({ name }, options) =>
  api.post("/subaccounts", { name }, options);

export const renameSubaccount = ({ id, name }, options) =>
  api.patch(`/subaccounts/${id}`, { name }, options);

export const deleteSubaccount = ({ id }, options) =>
  api.delete(`/subaccounts/${id}`, options);

export const readReferral = () => api.get("/referral");
