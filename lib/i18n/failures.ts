import { isRefusal } from "@shared/errors";
import { Unanswered } from "../api/api";
import { t } from ".";

/** By the error's code and never by its status, so that a proxy's 404 is not "Unknown company code". */
export function describeFailure(error: unknown): string {
  if (error instanceof Unanswered) return t(error.reason === "offline" ? "offline" : "error.unavailable");
  if (!isRefusal(error)) return t("error.unexpected");
  const { retryAfterSeconds, field } = error.details;
  // Someone who is signed in gives only their password.
  if (error.code === "wrong_credentials" && field) return t("field.password");
  return retryAfterSeconds
    ? t("error.wait", { count: Math.ceil(retryAfterSeconds / 60) })
    : t(`error.${error.code}`);
}

/** The call's user has left, and the next one is not to be told of it. */
export const isDropped = (error: unknown) => error instanceof Unanswered && error.reason === "dropped";
