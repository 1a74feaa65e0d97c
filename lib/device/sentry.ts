import * as Sentry from "@sentry/react-native";

const withoutParameters = (address: string | undefined) => address?.replace(/[?#].*/, "");

/** Keeps only what says where the code failed. An error's own message can quote what a user typed. */
function anonymous(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename: withoutParameters(filename),
        function: name,
        lineno,
        colno,
        in_app,
      })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values },
  };
}

/** `beforeSend` never sees a native crash, so nothing personal is collected in the first place. */
export function startSentry(dsn: string, overrides?: Sentry.ReactNativeOptions): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: anonymous,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    ...overrides,
  });
}

export const captureCrash = (error: unknown) => Sentry.captureException(error);
