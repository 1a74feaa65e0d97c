import winston from "winston";

export const log = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console({ stderrLevels: ["error", "warn"] })],
});

/** The system's or PostgreSQL's code for a failure. Drizzle keeps it on the cause. */
export function failureCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return "code" in error && typeof error.code === "string" ? error.code : failureCode(error.cause);
}

/** Logs where a failure happened and never its message, which can hold a query's parameters. */
export function logFailure(during: string, error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  const frames = (failure.stack ?? "").replace(failure.message, "").split("\n");
  log.error(during, {
    kind: failure.name,
    code: failureCode(error),
    frames: frames.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
  });
}
