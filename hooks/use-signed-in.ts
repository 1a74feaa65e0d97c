import { createContext, use, useEffect, useState } from "react";
import { now } from "@/lib/clock";
import type { SignedIn } from "@/lib/session/session-state";
import { MINUTE_MS } from "@shared/limits";
import { localDate } from "@shared/rules/zone";

// A context and not the store, so that screens keep their user until they have unmounted.
export const SignedInContext = createContext<SignedIn | undefined>(undefined);

export function useSignedIn(): SignedIn {
  const session = use(SignedInContext);
  if (!session) throw new Error("Only for the screens after sign-in");
  return session;
}

export const useApi = () => useSignedIn().api;

export const useZone = () => useSignedIn().user.agency.zone;

/** The agency's date, which turns while a night shift has the app open. */
export function useToday(): string {
  const zone = useZone();
  const [, tick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => tick((count) => count + 1), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return localDate(zone, now());
}
