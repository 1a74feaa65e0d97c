import Constants from "expo-constants";

/** Without a DSN, Sentry is never even loaded. */
export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn === "string" && dsn) void import("./sentry").then(({ startSentry }) => startSentry(dsn));
}
