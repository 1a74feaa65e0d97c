import { isRefusal } from "@shared/errors";
import type { SessionLink } from "./api";

/** Only these two refusals end a session. No other failure does, however often it comes. */
export function reportEnd(link: SessionLink | undefined, error: unknown): void {
  if (isRefusal(error) && (error.code === "session_expired" || error.code === "account_inactive"))
    link?.onEnd?.(error.code);
}
