import {
  codeProblem,
  emailProblem,
  normalizeCode,
  normalizeEmail,
  NOTIFICATION_TOPICS,
  notificationSettings,
  passwordProblem,
} from "@tare/rules";
import { countries } from "countries-list";
import { z } from "zod";
import { input, output } from "../http/index.js";
import { derive } from "../records/types.js";

export const fields = {
  email: input.ruled(emailProblem, normalizeEmail),
  password: input.text(1024).min(1),
  newPassword: input.ruled(passwordProblem),
  code: input.ruled(codeProblem, normalizeCode),
  token: input.text(256),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => Object.hasOwn(countries, code), "country"),
  device: z
    .object({
      name: input.text(200).nullish(),
      os: input.text(200).nullish(),
      rooted: z.boolean().default(false),
    })
    .prefault({}),
};

export const UserPath = z.object({
  user: z
    .union([input.uuid, fields.email])
    .meta({ description: "A user's id or email" }),
});

export const NotificationTopic = z.enum(NOTIFICATION_TOPICS);
export const NotificationChannels = z.strictObject({
  mail: z.boolean(),
  inApp: z.boolean(),
});

export const User = z
  .object({
    id: output.uuid,
    email: z.string(),
    emailVerified: z.boolean(),
    country: z.string(),
    kycStatus: z.enum(["none", "pending", "approved", "rejected"]),
    kycRejectionReason: z.string().nullable(),
    twoFactorEnabled: z.boolean(),
    hasAntiPhishingPhrase: z.boolean(),
    referralCode: z.string(),
    referredBy: output.uuid.nullable(),
    onboardingDone: z.boolean(),
    notifications: derive(
      z.record(NotificationTopic, NotificationChannels),
      ({ notifications }) => notificationSettings(notifications),
    ),
    language: z.string(),
    frozen: z.boolean(),
    countryBlocked: z
      .boolean()
      .describe("If so, only closing positions is left"),
    identityNeededFor: z
      .array(z.enum(["deposits", "leverage"]))
      .describe("What waits for a verified identity, besides withdrawals"),
    withdrawalsHeldUntil: output.time.nullable(),
    createdAt: output.time,
  })
  .meta({ id: "User" });

export const Tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const SignedIn = Tokens.extend({ deviceToken: z.string(), user: User });
