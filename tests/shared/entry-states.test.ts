import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isRefusal, orRefusal } from "@shared/errors";
import { covers } from "@shared/rules/assignments";
import { workerView } from "@shared/rules/entry-states";
import { entryRecord } from "@shared/schemas/hours";
import { forAll, verdict } from "../support/rules";
import { approve, reject, remove, save, SETTING, submit, TERMS } from "../support/stored-entries";

const draft = save();
const pending = submit(draft);
const IN_STATUS = {
  draft,
  pending,
  approved: approve(pending),
  rejected: reject(pending),
  deleted: remove(draft),
};
const STEPS = {
  edit: (stored, options) => save(stored, { note: "Changed" }, options),
  submit,
  remove,
  approve,
  reject,
};

describe("the states", () => {
  test.each([
    ["draft", "draft", "pending", "deleted", "wrong_state", "wrong_state"],
    ["pending", "wrong_state", "repeat", "wrong_state", "approved", "rejected"],
    ["approved", "wrong_state", "wrong_state", "wrong_state", "repeat", "wrong_state"],
    ["rejected", "rejected", "pending", "wrong_state", "wrong_state", "repeat"],
    ["deleted", "stale", "not_found", "repeat", "wrong_state", "wrong_state"],
  ])("%s: edit %s, submit %s, delete %s, approve %s, reject %s", (status, ...expected) => {
    const stored = IN_STATUS[status];
    const results = Object.values(STEPS).map((step) => orRefusal(() => step(stored)));
    expect(results.map((after) => (after === stored ? "repeat" : (after.code ?? after.status)))).toEqual(
      expected,
    );
  });

  test("a rejected entry keeps its reason through an edit, and loses it when resubmitted", () => {
    const edited = save(IN_STATUS.rejected, { endTime: "15:00" });
    expect(edited).toMatchObject({ status: "rejected", rejectReason: "Wrong site", hours: 7 });
    expect(submit(edited)).toMatchObject({
      status: "pending",
      rejectReason: null,
      reviewedBy: null,
      reviewedAt: null,
    });
  });

  test("a worker sees the contract's fields alone, and no deleted draft", () => {
    expect(Object.keys(workerView(pending)).sort()).toEqual(Object.keys(entryRecord.shape).sort());
    expect(workerView(IN_STATUS.deleted)).toBeUndefined();
  });

  test("hours, status and owner are never taken from the values", () => {
    expect(save(undefined, { hours: 99, status: "approved", workerId: "other" })).toEqual(draft);
  });

  test("another worker's entry is absent, even with the same values", () => {
    expect(verdict(() => save({ ...draft, workerId: "other" }))).toBe("not_found");
  });
});

describe("retries and old versions", () => {
  test.each(["draft", "pending", "approved", "rejected"])(
    "a late copy of the first save leaves a %s entry be",
    (status) => {
      expect(save(IN_STATUS[status], {}, { seen: null })).toBe(IN_STATUS[status]);
    },
  );

  test.each(["edit", "submit", "remove"])("%s on an old version gets the current one back", (step) => {
    const newer = save(draft, { endTime: "17:00" });
    const refusal = orRefusal(() => STEPS[step](newer, { seen: draft.updatedAt }));
    expect([refusal.code, refusal.details.current]).toEqual(["stale", workerView(newer)]);
  });

  test("a late copy of a submit does not resubmit what has since been rejected", () => {
    expect(verdict(() => submit(IN_STATUS.rejected, { seen: draft.updatedAt }))).toBe("stale");
  });

  test("no save revives a deleted draft, even once its marker is gone", () => {
    expect(verdict(() => save(IN_STATUS.deleted, {}, { seen: null }))).toBe("stale");
    expect(verdict(() => save(undefined, {}, { seen: draft.updatedAt }))).toBe("stale");
  });

  test("in any order, on any version and with any clock, steps are safe and repeats are harmless", () => {
    const move = fc.record({
      name: fc.constantFrom(...Object.keys(STEPS)),
      versionsBack: fc.constantFrom(0, 0, 0, 1, 2),
      clockOffMs: fc.integer({ min: -5000, max: 5000 }),
      endTime: fc.constantFrom("15:00", "16:00", "17:00"),
    });
    forAll(fc.array(move, { minLength: 5, maxLength: 30 }), (moves) => {
      const versions = [draft];
      for (const { name, versionsBack, clockOffMs, endTime } of moves) {
        const [before, { updatedAt: seen }] = [versions.at(-1), versions.at(-1 - versionsBack) ?? draft];
        const options = { seen, now: new Date(SETTING.now.getTime() + clockOffMs) };
        const step = (stored) =>
          name === "edit" ? save(stored, { endTime }, options) : STEPS[name](stored, options);
        const after = orRefusal(() => step(before));
        if (isRefusal(after) || after === before) continue;

        expect(seen).toBe(before.updatedAt);
        expect(after.updatedAt > before.updatedAt).toBe(true);
        expect(["approved", "deleted"]).not.toContain(before.status);
        if (before.status === "pending") expect(after.endTime).toBe(before.submission.endTime);
        expect(step(after)).toBe(after);
        versions.push(after);
      }
    });
  });
});

describe("dates", () => {
  const saveOn = (workDate, setting) => verdict(() => save(undefined, { workDate }, setting));

  test("at 22:30 UTC on 30 June, 1 July is accepted and 2 July refused", () => {
    const now = new Date("2026-06-30T22:30:00Z");
    expect([saveOn("2026-07-01", { now }), saveOn("2026-07-02", { now })]).toEqual([
      "accepted",
      "date_in_future",
    ]);
  });

  test.each([
    [{}, "2026-01-01", "accepted"],
    [{}, "2025-12-31", "date_outside_order"],
    [{ endDate: "2026-01-30" }, "2026-01-30", "accepted"],
    [{ endDate: "2026-01-30" }, "2026-01-31", "date_outside_order"],
    [{ status: "approved" }, "2026-01-01", "accepted"],
    [{ status: "ended", endedOn: "2026-01-09" }, "2026-01-09", "accepted"],
    [{ status: "ended", endedOn: "2026-01-09", endDate: "2026-01-30" }, "2026-01-10", "date_outside_order"],
    [{ status: "candidate" }, "2026-01-05", "assignment_not_active"],
    [{ status: "rejected" }, "2026-01-05", "assignment_not_active"],
  ])("an assignment with %j on %s: %s", (terms, date, expected) => {
    const assignment = { ...TERMS, ...terms };
    expect([saveOn(date, { assignment }), covers(assignment, date)]).toEqual([
      expected,
      expected === "accepted",
    ]);
  });

  test("an assignment out of scope is absent", () => {
    expect(saveOn("2026-01-05", { assignment: undefined })).toBe("not_found");
  });

  test("a submit checks the date again, since the assignment may have ended", () => {
    const assignment = { ...TERMS, status: "ended", endedOn: "2026-01-04" };
    expect(verdict(() => submit(draft, { assignment }))).toBe("date_outside_order");
  });
});

describe("overlap", () => {
  const beside = (status) => ({
    neighbours: [{ ...IN_STATUS[status], id: "other", assignmentId: "elsewhere" }],
  });

  test.each(["draft", "pending", "approved", "rejected"])(
    "names the %s entry on another assignment",
    (status) => {
      const refusal = orRefusal(() =>
        save(undefined, { startTime: "15:59", endTime: "20:00" }, beside(status)),
      );
      expect(refusal).toMatchObject({ code: "overlap", details: { current: { id: "other", status } } });
    },
  );

  test("ignores a deleted draft and the entry's own earlier times", () => {
    expect(save(undefined, {}, beside("deleted")).status).toBe("draft");
    expect(save(draft, { endTime: "17:00" }, { neighbours: [draft] }).hours).toBe(9);
  });
});
