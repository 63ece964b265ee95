export const listed = (path, field) => async (user) =>
  (await user.get(path)).items.map((item) => item[field]);

export const ofMe = (field) => async (user) => (await user.get("/me"))[field];

/** Whether the user can sign in, with `changes` to their email or password. */
export const signsIn =
  (changes) =>
  ({ email, password, deviceToken }, sandbox) =>
    sandbox.api
      .post("/auth/login", { email, password, deviceToken, ...changes })
      .then(Boolean, () => false);

/** How many codes have been mailed to an address, the user's own by default. */
export const codesTo = (address) => async (user, sandbox) => {
  const mails = await sandbox.mailTo(address ?? user.email);
  return mails.filter(({ text }) => /\b\d{6}\b/.test(text)).length;
};

/** Each try has a 2FA code of its own. */
export const withCode = (user, variables) => async () => ({
  ...variables,
  twoFactorCode: await user.nextCode(),
});
