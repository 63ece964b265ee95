import i18next from "i18next";

import { api, readDeviceToken } from "../../services";
import { store } from "../../store";

const withDevice = (body) => ({ ...body, device: store.getState().device });

export const signUp = (form, options) =>
  api.post("/auth/signup", { ...form, language: i18next.language }, options);

export const resendEmailCode = ({ email }, options) =>
  api.post("/auth/resend-code", { email }, options);

export const verifyEmail = ({ email, password, code }, options) =>
  api.post(
    "/auth/verify-email",
    withDevice({ email, password, code }),
    options,
  );

export async function logIn({ email, password, twoFactorCode }, options) {
  const deviceToken = await readDeviceToken(email);
  return api.post(
    "/auth/login",
    withDevice({ email, password, twoFactorCode, deviceToken }),
    options,
  );
}

export const checkPassword = ({ password }, options) =>
  api.post("/auth/password/check", { password }, options);

export const requestResetCode = ({ email }, options) =>
  api.post("/auth/password/forgot", { email }, options);

export const resetPassword = (form, options) =>
  api.post("/auth/password/reset", form, options);
