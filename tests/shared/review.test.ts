import { describe, expect, test } from "vitest";
import { customerView, matchShift } from "@shared/rules/customer-view";
import { APPROVAL, checkedReason, needsDecision, nextVersion } from "@shared/rules/review";
import { COPENHAGEN, verdict, worked } from "../support/rules";
import { approve, reject, save, submit } from "../support/stored-entries";

const pending = submit(save());
const seen = pending.updatedAt;

describe("deciding", () => {
  test("records who, when and why", () => {
    const rejected = reject(pending, { now: new Date("2026-11-03T09:00:00Z") });
    expect(rejected).toMatchObject({
      rejectReason: "Wrong site",
      reviewedBy: "customer",
      reviewedAt: "2026-11-03T09:00:00.000Z",
    });
  });

  test("one's own repeat writes nothing, and a colleague who comes second is told", () => {
    const approved = approve(pending);
    expect(approve(approved, { seen })).toBe(approved);
    expect(verdict(() => approve(approved, { seen, by: "colleague" }))).toBe("wrong_state");
    expect(verdict(() => reject(approved, { seen }))).toBe("wrong_state");
  });

  test("a repeated rejection still succeeds after the worker has begun to edit", () => {
    const edited = save(reject(pending), { endTime: "15:00" });
    expect(reject(edited, { seen })).toBe(edited);
  });

  test("hours that the customer has not seen cannot be decided", () => {
    const resubmitted = submit(save(reject(pending), { endTime: "23:00" }));
    for (const decide of [approve, reject])
      expect(verdict(() => decide(resubmitted, { seen }))).toBe("stale");
  });

  test.each([
    ["candidate", "accepted"],
    ["active", "wrong_state"],
    ["ended", "wrong_state"],
  ])("an assignment that is %s: %s", (status, expected) => {
    const assignment = { status, updatedAt: seen, actedOn: null, reviewedBy: null };
    expect(verdict(() => needsDecision(assignment, APPROVAL, "customer", seen))).toBe(expected);
  });

  test("a reason is 3 to 500 characters once trimmed", () => {
    for (const reason of ["Nej", "x".repeat(500), "🙂".repeat(500)])
      expect(checkedReason(` ${reason}\n`)).toBe(reason);
    for (const reason of [null, undefined, "     ", " ok ", "🙂🙂", "x".repeat(501)]) {
      expect(verdict(() => checkedReason(reason))).toBe("reason_length");
    }
  });

  test("a version rises when the clock stands still or steps back", () => {
    const noon = "2026-01-05T12:00:00.000Z";
    expect(nextVersion(null, new Date(noon))).toBe(noon);
    for (const now of [noon, "2020-01-01"])
      expect(nextVersion(noon, new Date(now))).toBe("2026-01-05T12:00:00.001Z");
  });
});

const view = (stored, context) =>
  customerView(stored, {
    zone: COPENHAGEN,
    nearbyShifts: [],
    assignmentHasShifts: false,
    nearbyEntries: [],
    ...context,
  });

const planned = (span, more) => ({
  assignmentHasShifts: true,
  nearbyShifts: [worked("2026-01-05", span, { absent: false, ...more })],
});

describe("flags on 08:00 to 16:00", () => {
  test.each([
    ["no shifts at all", {}, []],
    ["as planned", planned("08:00-16:00"), []],
    ["15 minutes off at both ends", planned("07:45-16:15"), []],
    ["16 minutes off at the start", planned("08:16-16:00"), ["off_plan"]],
    ["16 minutes off at the end", planned("08:00-16:16"), ["off_plan"]],
    ["planned for the evening", planned("18:00-22:00"), ["off_plan"]],
    ["planned for the next day", planned("08:00-16:00", { workDate: "2026-01-06" }), ["unplanned"]],
    ["marked absent", planned("08:00-16:00", { absent: true }), ["absent"]],
    ["after a late evening", { nearbyEntries: [worked("2026-01-04", "15:00-23:00")] }, ["short_rest"]],
  ])("%s", (_name, context, flags) => expect(view(pending, context).flags).toEqual(flags));

  test.each([
    ["2026-01-05T14:59:00Z", ["submitted_early"]],
    ["2026-01-05T15:00:00Z", []],
  ])("submitted at %s", (moment, flags) => {
    const now = new Date(moment);
    expect(view(submit(save(undefined, {}, { now }), { now })).flags).toEqual(flags);
  });
});

describe("what a customer sees", () => {
  test("a clock change is flagged, with its minutes", () => {
    const night = submit(save(undefined, { workDate: "2026-10-24", startTime: "22:00", endTime: "06:00" }));
    expect(view(night)).toMatchObject({ flags: ["clock_change"], hours: 8, clockChangeMinutes: 60 });
  });

  test("a resubmission shows what was rejected, to the company that rejected it alone", () => {
    const edited = save(reject(pending), { endTime: "15:00" });
    expect(view(submit(edited))).toMatchObject({
      flags: ["resubmitted"],
      endTime: "15:00",
      previous: { endTime: "16:00" },
    });
    expect(view(submit(edited, { companyId: "another" }))).toMatchObject({ flags: [], previous: null });
  });

  test("an edit of a rejected entry leaves no trace until it is resubmitted", () => {
    const rejected = reject(pending);
    const edited = save(rejected, {
      assignmentId: "elsewhere",
      workDate: "2026-01-06",
      endTime: "12:00",
      note: "Mine",
    });
    expect(view(edited)).toEqual(view(rejected));
  });

  test("never a draft", () => expect(() => view(save())).toThrow("Only submitted entries"));

  test("the plan is the shift that shares most time, also across midnight, or the nearest that day", () => {
    const shifts = ["06:00-10:00", "14:00-18:00", "23:45-06:00"].map((span) => worked("2026-01-05", span));
    expect(matchShift(worked("2026-01-05", "09:00-17:00"), shifts)).toBe(shifts[1]);
    expect(matchShift(worked("2026-01-05", "10:30-11:30"), shifts)).toBe(shifts[0]);
    expect(matchShift(worked("2026-01-06", "00:00-06:00"), shifts)).toBe(shifts[2]);
    expect(view(pending, planned("07:45-16:15")).planned).toEqual({ startTime: "07:45", endTime: "16:15" });
  });
});
