import fc from "fast-check";
import { zoneOf } from "@/server/services/zones";
import { isRefusal, orRefusal } from "@shared/errors";

export const COPENHAGEN = zoneOf("Europe/Copenhagen");

/** Checks a property on the same inputs in every run. The last argument is the check. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 20_260_105, numRuns: 300 });

/** The code that a rule refuses with, or "accepted". */
export function verdict(rule) {
  const result = orRefusal(rule);
  return isRefusal(result) ? result.code : "accepted";
}

const twoDigits = (number) => String(number).padStart(2, "0");

export const clockTime = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

/** An entry from "08:00-16:00". */
export function worked(workDate, hours, more = {}) {
  const [startTime, endTime] = hours.split("-");
  return {
    id: `${workDate} ${hours}`,
    workDate,
    startTime,
    endTime,
    breakMinutes: 0,
    status: "pending",
    ...more,
  };
}

export const anyTime = fc.nat(1439).map(clockTime);

export const anyDate = fc
  .date({ min: new Date("1990-01-01"), max: new Date("2098-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
