export const EXIT = { refused: 1, usage: 2, noAnswer: 3 } as const;

/** A failure whose lines tell the user what to do. */
export class CommandFailure extends Error {
  constructor(
    readonly exitCode: number,
    readonly lines: string[],
  ) {
    super(lines[0]);
  }
}

/** The system's code for a failure. Its message could repeat a key. */
export function systemCode(error: unknown): string {
  if (!(error instanceof Error)) return "no answer";
  return "code" in error ? String(error.code) : systemCode(error.cause);
}
