import { api } from "../../services";

export const readMe = () => api.get("/me");

export const changeNotifications = (notifications) =>
  api.patch("/me", { notifications });

export const readIncoming = () => api.get("/me/incoming");

export const closeAccount = (body, options) =>
  api.delete("/me", { ...options, body });

export const lockAccount = (body, options) =>
  api.post("/me/lock", body, options);

export const setPhrase = (body, options) =>
  api.put("/me/anti-phishing-phrase", body, options);

export const requestEmailChange = (body, options) =>
  api.post("/auth/email/request", body, options);

export const changeEmail = (body, options) =>
  api.post("/auth/email/change", body, options);

export const submitIdentity = (identity, options) =>
  api.post("/kyc", identity, options);

export const beginTwoFactor = (proof, options) =>
  api.post("/auth/2fa/setup", proof, options);

export const turnOnTwoFactor = (codes, options) =>
  api.post("/auth/2fa/verify", codes, options);

export const renewRecoveryCodes = (proof, options) =>
  api.post("/auth/2fa/recovery-codes", proof, options);

export const turnOffTwoFactor = (proof, options) =>
  api.post("/auth/2fa/disable", proof, options);

export const changePassword = (body, options) =>
  api.post("/auth/password/change", body, options);

export const listSessions = () => api.getAll("/sessions");

export const signOutSession = ({ id }, options) =>
  api.delete(`/sessions/${id}`, options);

export const listApiKeys = () => api.getAll("/api-keys");

export const createApiKey = (body, options) =>
  api.post("/api-keys", body, options);

export const deleteApiKey = ({ id }, options) =>
  api.delete(`/api-keys/${id}`, options);

export const createSubaccount = ({ name }, options) =>
  api.post("/subaccounts", { name }, options);

export const renameSubaccount = ({ id, name }, options) =>
  api.patch(`/subaccounts/${id}`, { name }, options);

export const deleteSubaccount = ({ id }, options) =>
  api.delete(`/subaccounts/${id}`, options);

export const readReferral = () => api.get("/referral");
