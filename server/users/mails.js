import { paragraphs } from "../formats.js";
import { CODE_LIFETIME_MINUTES } from "./mailed-codes.js";

const codeMail = (subject, use) => (code) => ({
  subject,
  text: paragraphs(
    `Your code is ${code}`,
    `Enter it in the Tare app within ${CODE_LIFETIME_MINUTES} minutes to ${use}. Never share it: nobody at Tare will ask for it.`,
    "If you did not ask for a code, you can ignore this mail.",
  ),
});

export const verifyEmailMail = codeMail(
  "Verify your email for Tare",
  "finish signing up",
);

export const resetPasswordMail = codeMail(
  "Reset your Tare password",
  "choose a new password",
);

export const ALREADY_SIGNED_UP_MAIL = {
  subject: "You already have a Tare account",
  text: paragraphs(
    "Someone tried to sign up with this address, which already has an account. Nothing has changed.",
    "If it was you, sign in instead, or reset your password from the sign-in screen.",
  ),
};

export const sendSecurityMail = (
  { notifyUser },
  tx,
  { userId, subject, text },
) =>
  notifyUser(
    {
      userId,
      topic: "security",
      subject,
      text: paragraphs(
        text,
        "If you did not expect this, reset your password at once and reply to this mail.",
      ),
    },
    tx,
  );
