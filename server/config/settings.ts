import * as z from "zod";

const key = z.string().min(32, "must be 32 characters or more");
const webAddress = z.url({ protocol: /^https?$/ });

const REQUIRED_WITH = {
  DATABASE_URL: ["SECRET_KEY", "OPERATOR_KEY"],
  KANNEL_URL: ["KANNEL_USERNAME", "KANNEL_PASSWORD", "SMS_SENDER"],
  APNS_KEY_FILE: ["APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"],
};

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  SECRET_KEY: key.optional(),
  OPERATOR_KEY: key.optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).max(10).default(0),
  KANNEL_URL: webAddress.optional(),
  KANNEL_USERNAME: z.string().default(""),
  KANNEL_PASSWORD: z.string().default(""),
  SMS_SENDER: z.string().default(""),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().default(""),
  APNS_TEAM_ID: z.string().default(""),
  APNS_TOPIC: z.string().default(""),
  APNS_URL: webAddress.default("https://api.push.apple.com"),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: webAddress.default("https://fcm.googleapis.com"),
  SENTRY_DSN: webAddress.optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** A failure to start whose message tells the deployer what to change. */
export class StartError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settingsSchema.safeParse(given);
  const problems = [
    ...(result.error?.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`) ?? []),
    ...Object.entries(REQUIRED_WITH)
      .filter(([name]) => given[name])
      .flatMap(([name, others]) =>
        others.filter((other) => !given[other]).map((other) => `${other}: required with ${name}`),
      ),
  ];
  if (!result.success || problems.length) throw new StartError(`Bad settings:\n  ${problems.join("\n  ")}`);
  return result.data;
}
