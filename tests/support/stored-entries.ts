import { planDelete, planSave, planSubmit } from "@shared/rules/entry-states";
import { APPROVAL, decidedFields, needsDecision, rejection } from "@shared/rules/review";
import { entryValues } from "./agency";
import { COPENHAGEN } from "./rules";

export const TERMS = { status: "active", startDate: "2026-01-01", endDate: null, endedOn: null };
export const SETTING = { assignment: TERMS, zone: COPENHAGEN, now: new Date("2026-11-02T12:00:00Z") };

// Each step gives the entry as it is stored afterwards, which for a repeat is the same object.

export function save(
  stored,
  values = {},
  { seen = stored?.updatedAt ?? null, neighbours = [], ...setting } = {},
) {
  const request = { id: "entry", workerId: "worker", values: entryValues("assignment", values), seen };
  return planSave(request, stored, neighbours, { ...SETTING, ...setting })?.entry ?? stored;
}

export const submit = (stored, { seen = stored.updatedAt, companyId = "company", ...setting } = {}) =>
  planSubmit(stored, seen, companyId, { ...SETTING, ...setting })?.entry ?? stored;

export const remove = (stored, { seen = stored.updatedAt, now = SETTING.now } = {}) =>
  planDelete(stored, seen, now)?.entry ?? stored;

const deciding =
  (decision) =>
  (stored, { seen = stored.updatedAt, by = "customer", now = SETTING.now } = {}) =>
    needsDecision(stored, decision, by, seen)
      ? { ...stored, ...decidedFields(stored, decision, by, now) }
      : stored;

export const approve = deciding(APPROVAL);
export const reject = deciding(rejection("Wrong site"));
