import * as z from "zod";
import { LIMITS } from "../limits";
import { COMPANY_CODE, normalCode, normalCompanyCode } from "../rules/sign-in";
import { CODE_METHODS, LANGUAGES, ROLES, TWO_FACTOR_METHODS } from "../vocabulary";
import { anyText, id, moment, optionalText, orNone, phone, text } from "./fields";

export const companyCode = z
  .string()
  .overwrite(normalCompanyCode)
  .regex(COMPANY_CODE, "Must be 2 to 20 letters and digits");

/** The length rule applies when a password is chosen. This only bounds the work of hashing one. */
export const password = anyText(1024).min(1);

export const signInInput = z.object({
  companyCode,
  username: text(254),
  password,
  deviceName: optionalText(100),
  /** From an earlier sign-in on this device. It keeps other people's wrong guesses from locking it out. */
  deviceToken: optionalText(200),
});
export type SignInInput = z.input<typeof signInInput>;

const code = text(64).overwrite(normalCode);

export const codeInput = z.object({ method: z.enum(CODE_METHODS), code });
export const confirmInput = z.object({ code });
export const passwordInput = z.object({ password });
export const refreshInput = z.object({ refreshToken: text(200) });
export const passwordChangeInput = z.object({ currentPassword: password, newPassword: password });
export type PasswordChange = z.input<typeof passwordChangeInput>;

export const twoFactorSetupInput = z.object({
  method: z.enum(["totp", "sms"]),
  password,
  phone: orNone(phone),
});
export type TwoFactorSetupInput = z.input<typeof twoFactorSetupInput>;

export const profileDetails = z.object({
  fullName: text(),
  phone: orNone(phone),
  address: optionalText(),
  summary: optionalText(LIMITS.summaryLength),
});

export const profileChange = profileDetails
  .extend({ language: z.enum(LANGUAGES), biometricsEnabled: z.boolean() })
  .partial();
export type ProfileChange = z.input<typeof profileChange>;

export const userRecord = z.object({
  id,
  authUserId: z.string(),
  agencyId: id,
  role: z.enum(ROLES),
  customerCompanyId: id.nullable(),
  username: z.string(),
  email: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  fullName: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  summary: z.string().nullable(),
  language: z.enum(LANGUAGES),
  biometricsEnabled: z.boolean(),
  twoFactorMethod: z.enum(TWO_FACTOR_METHODS),
  hasIssuedPassword: z.boolean(),
  active: z.boolean(),
});
export type User = z.output<typeof userRecord>;

export const profileRecord = userRecord.extend({
  companyName: z.string().nullable(),
  agency: z.object({
    name: z.string(),
    companyCode: z.string(),
    defaultCurrency: z.string(),
    timeZone: z.string(),
    zone: z.object({
      firstOffset: z.number(),
      changes: z.array(z.object({ at: z.number(), offset: z.number() })),
    }),
    offersSms: z.boolean(),
  }),
});
export type Profile = z.output<typeof profileRecord>;

export const tokensReply = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensReply>;

export const signInReply = tokensReply.extend({
  user: profileRecord,
  twoFactorRequired: z.boolean(),
  deviceToken: z.string().nullable(),
});
export type SignInReply = z.output<typeof signInReply>;

export const twoFactorSetupReply = z
  .object({ secret: z.string(), otpauthUrl: z.string(), qrCodeUrl: z.string() })
  .partial();
export type TwoFactorSetup = z.output<typeof twoFactorSetupReply>;

export const recoveryCodesReply = z.object({ recoveryCodes: z.array(z.string()) });

export const deviceRecord = z.object({
  id,
  deviceName: z.string().nullable(),
  createdAt: moment,
  lastUsedAt: moment,
  current: z.boolean(),
});
export type SignedInDevice = z.output<typeof deviceRecord>;
