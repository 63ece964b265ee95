import { codesTo, listed, ofMe, signsIn, withCode } from "./steps";

const NEW_PASSWORD = "another-pass-27";
const WITH_2FA = { user: { twoFactor: true } };
const RECOVERY_CODES = { recoveryCodes: Array(10).fill(expect.any(String)) };
const GRANT = { refreshToken: expect.any(String) };

const formOf = (email) => ({ email, password: NEW_PASSWORD, country: "PT" });

async function signUp(sandbox, email) {
  await sandbox.api.post("/auth/signup", formOf(email));
  return {
    email,
    password: NEW_PASSWORD,
    code: await sandbox.mailedCode(email),
  };
}

export const AUTH_WRITES = {
  signUp: {
    isSignedOut: true,
    given: () => formOf("new@example.com"),
    read: codesTo("new@example.com"),
    after: 1,
  },
  resendEmailCode: {
    isSignedOut: true,
    async given(user, sandbox) {
      const { email } = await signUp(sandbox, "again@example.com");
      await sandbox.advanceClock(60_000);
      return { email };
    },
    read: codesTo("again@example.com"),
    after: 2,
  },
  verifyEmail: {
    isSignedOut: true,
    given: (user, sandbox) => signUp(sandbox, "verified@example.com"),
    read: signsIn({ email: "verified@example.com", password: NEW_PASSWORD }),
    after: true,
    answer: GRANT,
  },
  logIn: {
    isSignedOut: true,
    given: ({ email, password }) => ({ email, password }),
    read: async (user) => (await listed("/sessions", "id")(user)).length,
    after: 2,
    answer: GRANT,
  },
  requestResetCode: {
    isSignedOut: true,
    given: ({ email }) => ({ email }),
    read: codesTo(),
    after: 1,
  },
  resetPassword: {
    isSignedOut: true,
    async given({ email }, sandbox) {
      await sandbox.api.post("/auth/password/forgot", { email });
      return {
        email,
        code: await sandbox.mailedCode(email),
        newPassword: NEW_PASSWORD,
      };
    },
    read: signsIn({ password: NEW_PASSWORD }),
    after: true,
  },
  changePassword: {
    given: ({ password }) => ({
      currentPassword: password,
      newPassword: NEW_PASSWORD,
    }),
    read: signsIn({ password: NEW_PASSWORD }),
    after: true,
    userAfter: { password: NEW_PASSWORD },
  },
  requestEmailChange: {
    given: ({ password }) => ({ password, newEmail: "asked@example.com" }),
    read: codesTo("asked@example.com"),
    after: 1,
  },
  changeEmail: {
    async given(user, sandbox) {
      const newEmail = "changed@example.com";
      await user.post("/auth/email/request", {
        password: user.password,
        newEmail,
      });

      return {
        newEmail,
        code: await sandbox.mailedCode(newEmail),
        currentEmailCode: await sandbox.mailedCode(user.email),
      };
    },
    read: signsIn({ email: "changed@example.com" }),
    after: true,
    userAfter: { email: "changed@example.com" },
  },
  beginTwoFactor: {
    given: ({ password }) => ({ password }),
    read: codesTo(),
    after: 1,
    answer: { secret: expect.any(String) },
  },
  turnOnTwoFactor: {
    given: (user, sandbox) => async () => {
      const { secret } = await user.post("/auth/2fa/setup", {
        password: user.password,
      });
      const { code } = await sandbox.control.post("/two-factor-code", {
        secret,
      });
      user.twoFactorSecret = secret;

      return { code, emailCode: await sandbox.mailedCode(user.email) };
    },
    read: signsIn({ deviceToken: undefined }),
    after: false,
    answer: RECOVERY_CODES,
  },
  renewRecoveryCodes: {
    ...WITH_2FA,
    given: (user) => withCode(user),
    async read({ email }, sandbox) {
      const mails = await sandbox.mailTo(email);
      return mails.filter(({ subject }) => /recovery codes/i.test(subject))
        .length;
    },
    after: 1,
    answer: RECOVERY_CODES,
  },
  turnOffTwoFactor: {
    ...WITH_2FA,
    given: (user) => withCode(user, { password: user.password }),
    read: ofMe("twoFactorEnabled"),
    after: false,
  },
};
