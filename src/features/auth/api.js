import { api, readDeviceToken } from "../../services";
import { store } from "../../store";

const withDevice = (body) => ({ ...body, device: store.getState().device });

export const signUp = (form) => api.post("/auth/signup", form);

export const resendEmailCode = (email) =>
  api.post("/auth/resend-code", { email });

export const verifyEmail = ({ email, password, code }) =>
  api.post("/auth/verify-email", withDevice({ email, password, code }));

export async function logIn({ email, password, twoFactorCode }) {
  const deviceToken = await readDeviceToken(email);
  return api.post(
    "/auth/login",
    withDevice({ email, password, twoFactorCode, deviceToken }),
  );
}

export const checkPassword = (password) =>
  api.post("/auth/password/check", { password });

export const requestResetCode = (email) =>
  api.post("/auth/password/forgot", { email });

export const resetPassword = (form) => api.post("/auth/password/reset", form);
