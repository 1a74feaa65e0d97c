import { LIMITS } from "./limits";

const { reasonLength, passwordLength } = LIMITS;

export const ERRORS = {
  invalid_input: [400, "The input is not valid"],
  wrong_credentials: [401, "Wrong credentials"],
  wrong_code: [401, "Wrong code"],
  two_factor_required: [401, "Enter the two-factor code first"],
  session_expired: [401, "The session has expired"],
  account_inactive: [401, "Account inactive"],
  forbidden: [403, "This account may not do that"],
  unknown_company: [404, "Unknown company code"],
  not_found: [404, "Not found"],
  overlap: [409, "The entry overlaps another entry"],
  stale: [409, "The record has changed since it was read"],
  wrong_state: [409, "The record's status does not allow that"],
  duplicate_request: [409, "That already exists"],
  too_large: [413, "The request is too large"],
  unsupported_type: [415, "The file must be a JPEG, PNG or PDF"],
  hours_out_of_range: [422, `An entry is more than 0 and at most ${LIMITS.entryMinutes / 60} hours`],
  break_out_of_range: [422, `A break is 0 to ${LIMITS.breakMinutes} minutes`],
  date_in_future: [422, "The date is later than today"],
  date_outside_order: [422, "The date is outside the assignment's dates"],
  assignment_not_active: [422, "The assignment is not active"],
  dates_reversed: [422, "The end is before the start"],
  shift_too_long: [422, `A shift lasts more than 0 and less than ${LIMITS.shiftHours} hours`],
  reason_length: [422, `A reason is ${reasonLength.min} to ${reasonLength.max} characters`],
  amount_out_of_range: [422, `An amount is more than 0 and at most ${LIMITS.expenseAmount}`],
  receipt_required: [422, "Receipt required"],
  attendance_closed: [422, `Attendance is reported from the start until ${LIMITS.attendanceDays} days after`],
  password_length: [422, `A password is ${passwordLength.min} to ${passwordLength.max} characters`],
  password_common: [422, "That password is too common"],
  sms_unavailable: [422, "SMS codes are not available"],
  unsettled_records: [422, "The user has records that are pending or not yet in a payroll run"],
  import_failed: [422, "Nothing was imported"],
  too_many_attempts: [429, "Too many attempts"],
  server_error: [500, "The server failed"],
  unavailable: [503, "The service is unavailable; try again"],
  storage_full: [507, "The server has no room for the file"],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export type RowProblem = { line: number; field?: string; message: string };

export type RefusalDetails = {
  message?: string;
  status?: number;
  field?: string;
  /** The record in the way, where the caller may see it. */
  current?: unknown;
  retryAfterSeconds?: number;
  rows?: RowProblem[];
};

/** A definite "no" with a code, as the rules raise it and as the API sends it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(details.message ?? ERRORS[code][1]);
  }

  get status(): number {
    return this.details.status ?? ERRORS[this.code][0];
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

/** A record out of scope is as absent as one that never existed. */
export function found<T>(record: T | null | undefined, field?: string): T {
  if (record == null) throw new Refusal("not_found", { field });
  return record;
}

/** Runs a rule and hands back its refusal, for callers that report instead of failing. */
export function orRefusal<T>(rule: () => T): T | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
