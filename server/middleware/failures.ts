import type { ErrorRequestHandler } from "express";
import { isRefusal, Refusal } from "@shared/errors";
import { failureCode, logFailure } from "../config/log";
import { GUARD_CODES } from "../db/guards";

const UNIQUE_VIOLATION = "23505";
const FOREIGN_KEY_VIOLATION = "23503";
const DISK_FULL = "53100";

const DUPLICATES: Record<string, [field: string, message: string]> = {
  agencies_company_code: ["companyCode", "Another agency has that code"],
  users_employee_number: ["employeeNumber", "Another user has that number"],
  sign_in_names_name: ["username", "Another user signs in with that"],
  orders_reference: ["reference", "Another order has that reference"],
  assignments_open: ["workerId", "The worker is already on that order"],
  shifts_start: ["startsAt", "The assignment already has a shift that starts then"],
};

// A lost connection, a deadlock or a database that is starting: trying again helps.
const PASSING_CODE = /^(08|40|57|53|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own failures no code, and a Unix socket that is gone has the code of a missing file.
const PASSING_MESSAGE =
  /^(connect |Connection terminated|Client has encountered a connection|timeout exceeded)/;

const isPassing = (error: unknown): boolean =>
  error instanceof Error &&
  (PASSING_CODE.test(failureCode(error) ?? "") ||
    PASSING_MESSAGE.test(error.message) ||
    isPassing(error.cause));

function duplicateIn(error: unknown): Refusal {
  const cause = error instanceof Error ? error.cause : undefined;
  const constraint = cause instanceof Error && "constraint" in cause ? String(cause.constraint) : "";
  const [field, message] = DUPLICATES[constraint] ?? [];
  return new Refusal("duplicate_request", { field, message: field && `${field}: ${message}` });
}

export function asRefusal(error: unknown, during: string): Refusal {
  if (isRefusal(error)) return error;
  if (error instanceof URIError) return new Refusal("invalid_input", { message: "The address is not valid" });
  const code = failureCode(error) ?? "";
  if (code === UNIQUE_VIOLATION) return duplicateIn(error);
  if (code === GUARD_CODES.erasedUser) return new Refusal("not_found");
  logFailure(during, error);
  // Ids are checked before a write, so this is a record that was removed in between.
  if (code === FOREIGN_KEY_VIOLATION) return new Refusal("not_found");
  if (code === DISK_FULL) return new Refusal("storage_full");
  return new Refusal(isPassing(error) ? "unavailable" : "server_error");
}

export function errorBody({ code, message, details }: Refusal) {
  const { field, current, rows, retryAfterSeconds } = details;
  return { error: { code, message, field, current, rows, retryAfterSeconds } };
}

export const answerFailure: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  // The route's pattern, because the address itself can hold ids and search words.
  const refusal = asRefusal(error, `${request.method} ${request.route?.path ?? "request"}`);
  if (response.headersSent) return void response.destroy();
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
  response.removeHeader("Content-Disposition");
  response.status(refusal.status).type("json").json(errorBody(refusal));
};
