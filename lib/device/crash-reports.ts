import Constants from "expo-constants";

const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;

/** Without a DSN, Sentry is never even loaded. */
function withSentry(work: (sentry: typeof import("./sentry"), address: string) => unknown): void {
  if (typeof dsn === "string" && dsn) void import("./sentry").then((sentry) => work(sentry, dsn));
}

export const startCrashReports = () => withSentry(({ startSentry }, address) => startSentry(address));

/** Sentry does not see by itself what an error boundary catches. */
export const reportCrash = (error: unknown) => withSentry(({ captureCrash }) => captureCrash(error));
