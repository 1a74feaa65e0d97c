import { tzOffset, tzScan } from "@date-fns/tz";
import { LRUCache } from "lru-cache";
import { Refusal } from "@shared/errors";
import { LIMITS, MINUTE_MS } from "@shared/limits";
import { localDate, type Zone } from "@shared/rules/zone";

function scan(timeZone: string, firstYear: number, lastYear: number): Zone {
  const start = new Date(Date.UTC(firstYear, 0));
  const changes = tzScan(timeZone, { start, end: new Date(Date.UTC(lastYear + 1, 0)) }).map(
    ({ date, offset }) => {
      // The scan moves by whole hours, and some zones change between them.
      let at = date.getTime() / MINUTE_MS;
      while (tzOffset(timeZone, new Date((at - 1) * MINUTE_MS)) === offset) at--;
      return { at, offset };
    },
  );
  return { firstOffset: tzOffset(timeZone, start), changes };
}

const scans = new LRUCache<string, Zone, () => Zone>({
  max: 1000,
  memoMethod: (_key, _old, { context }) => context(),
});

export const zoneOf = (timeZone: string) =>
  scans.memo(timeZone, { context: () => scan(timeZone, 1980, LIMITS.years.max) });

/** The years that a phone has use for. */
export function zoneForPhone(timeZone: string): Zone {
  const year = new Date().getUTCFullYear();
  return scans.memo(`${timeZone} ${year}`, { context: () => scan(timeZone, year - 5, year + 2) });
}

export const todayIn = (timeZone: string) => localDate(zoneOf(timeZone), new Date());

export function checkedTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal("invalid_input", {
      field: "timeZone",
      message: "timeZone: Must be a zone such as Europe/Copenhagen",
    });
  }
}
