import { describe, expect, test } from "vitest";
import { counted, shownEntries } from "@/lib/drafts/shown-entries";
import { suggestEntry, unregisteredShifts } from "@/lib/drafts/suggestion";
import { COPENHAGEN, worked } from "../support/rules";

const MONDAY = "2026-01-05";
const on = (assignmentId, workDate, hours, more) => worked(workDate, hours, { assignmentId, ...more });

describe("the entries shown", () => {
  const stored = (status) =>
    worked(MONDAY, "08:00-16:00", { id: "a", status, hours: 8, updatedAt: "v1", rejectReason: "Why" });
  const draft = (id, { id: _, status, ...values }, more) => ({
    id,
    values,
    seen: null,
    problem: null,
    ...more,
  });
  const shorter = draft("a", worked(MONDAY, "08:00-12:00"));
  const show = (entries, ...drafts) => shownEntries(entries, drafts, COPENHAGEN);

  test("put the phone's drafts among the server's, in order and measured", () => {
    expect(show([stored("draft")], draft("b", worked("2025-10-25", "22:00-06:00")))).toMatchObject([
      { id: "b", status: "draft", hours: 8, clockChangeMinutes: 60, isSynced: false, seen: null },
      { id: "a", isSynced: true, seen: "v1" },
    ]);
  });

  test("keep an edited rejected entry rejected, with its reason", () => {
    expect(show([stored("rejected")], shorter)).toMatchObject([
      { status: "rejected", rejectReason: "Why", hours: 4 },
    ]);
  });

  test.each(["pending", "approved"])("leave a %s entry as the server has it", (status) => {
    for (const local of [shorter, { ...shorter, isDeleted: true }])
      expect(show([stored(status)], local)).toMatchObject([{ status, hours: 8, isSynced: true }]);
  });

  test("hide a deleted draft, and show a refused one without counting it", () => {
    expect(show([stored("draft")], { ...shorter, isDeleted: true })).toEqual([]);
    const refused = show([], { ...shorter, problem: "overlap" });
    expect([refused.length, counted(refused)]).toEqual([1, []]);
  });
});

describe("the suggestion for a new entry", () => {
  const placed = (id, lastEntry, more) => ({
    id,
    lastEntry,
    status: "active",
    startDate: "2020-01-01",
    endDate: null,
    endedOn: null,
    ...more,
  });
  const assignments = [
    placed("hotel", worked("2025-12-01", "06:00-11:00", { breakMinutes: 15 })),
    placed("warehouse", worked("2026-01-02", "07:00-15:00", { breakMinutes: 30 })),
  ];
  const suggest = (known) => suggestEntry(MONDAY, { assignments, shifts: [], entries: [], ...known });
  const shifts = [on("hotel", MONDAY, "06:00-10:00"), on("hotel", MONDAY, "17:00-21:00")];

  test("is the planned shift, with the last break on its assignment", () => {
    expect(suggest({ shifts })).toMatchObject({
      source: "shift",
      assignmentId: "hotel",
      endTime: "10:00",
      breakMinutes: 15,
    });
  });

  test("is the second half of a split shift once the first is registered", () => {
    const entries = [on("hotel", MONDAY, "06:10-10:30")];
    expect(unregisteredShifts(shifts, entries)).toEqual([shifts[1]]);
    expect(suggest({ shifts, entries })).toMatchObject({ startTime: "17:00" });
  });

  test("is otherwise the last entry, also one that only the phone has", () => {
    expect(suggest()).toMatchObject({
      source: "lastEntry",
      assignmentId: "warehouse",
      startTime: "07:00",
      breakMinutes: 30,
    });
    expect(suggest({ entries: [on("hotel", "2026-01-04", "09:00-14:00")] })).toMatchObject({
      assignmentId: "hotel",
      startTime: "09:00",
    });
  });

  test("has no times for a day's second entry, or a worker's first", () => {
    const blank = { source: null, startTime: "", endTime: "", breakMinutes: 0 };
    expect(suggest({ entries: [on("hotel", MONDAY, "06:00-10:00")] })).toMatchObject(blank);
    expect(suggest({ assignments: [placed("new", null)] })).toMatchObject(blank);
  });

  test("is nothing where no assignment covers the day", () => {
    const unusable = [
      placed("hotel", null, { endedOn: "2026-01-04" }),
      placed("next", null, { status: "candidate" }),
    ];
    expect(suggest({ assignments: unusable, shifts })).toBeUndefined();
  });
});
