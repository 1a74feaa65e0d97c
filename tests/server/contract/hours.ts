import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { allPages } from "@/lib/api/pages";
import { entryValues, seen } from "../../support/agency";
import { refused } from "./replies";

const draft = ({ worker, assignment }, values) =>
  worker.saveEntry(randomUUID(), entryValues(assignment.id, values));
const submit = async (agency, values) => agency.worker.submitEntry(await draft(agency, values));

export function hoursContract(open) {
  test("saves, edits, repeats and deletes a draft", async () => {
    const agency = await open();
    const { worker } = agency;
    const entry = await draft(agency, {
      workDate: "2026-03-28",
      startTime: "22:00",
      endTime: "06:00",
      breakMinutes: 30,
    });
    expect(entry).toMatchObject({ status: "draft", hours: 7.5, clockChangeMinutes: -60 });
    expect(await worker.saveEntry(entry.id, { ...entry, updatedAt: null })).toEqual(entry);
    const edited = await worker.saveEntry(entry.id, { ...entry, note: " Gate 4 " });
    expect(edited.note).toBe("Gate 4");
    await refused(worker.saveEntry(entry.id, { ...entry, note: "Gate 5" }), "stale", { current: edited });
    await refused(worker.deleteEntry(entry), "stale", { current: edited });
    await worker.deleteEntry(edited);
    await worker.deleteEntry(edited);
    await refused(worker.saveEntry(entry.id, edited), "stale");
    await refused(worker.entryHistory(entry.id, {}), "not_found");
    expect((await worker.listOwnHours({})).items).toEqual([]);
  });

  test("a deletion that overtakes the first save keeps it out, for that worker alone", async () => {
    const agency = await open();
    const { worker, assignment } = agency;
    const early = { id: randomUUID(), updatedAt: "2026-01-01T00:00:00Z" };
    for (let time = 0; time < 2; time++) await refused(worker.deleteEntry(early), "not_found");
    await refused(worker.saveEntry(early.id, entryValues(assignment.id)), "stale");
    const colleague = await agency.addUser("worker", "Anders Bak");
    const theirs = await colleague.saveEntry(early.id, entryValues((await agency.assign(colleague)).id));
    await refused(worker.deleteEntry(theirs), "not_found");
    expect((await colleague.listOwnHours({})).items).toEqual([theirs]);
  });

  test("saves entries together, each checked against the others' new times", async () => {
    const agency = await open();
    const { worker } = agency;
    const [first, second] = [await draft(agency), await draft(agency, { workDate: "2026-01-06" })];
    const moved = { ...first, workDate: second.workDate };
    const saveWith = (...together) => worker.saveEntry(first.id, { ...moved, together });
    const back = { ...second, workDate: first.workDate };
    const colleague = await agency.addUser("worker", "Anders Bak");
    const theirs = await draft({ worker: colleague, assignment: await agency.assign(colleague) });

    await refused(saveWith({ ...second, note: "Stays in the way" }), "overlap");
    await refused(saveWith({ ...back, updatedAt: "2026-01-01T00:00:00Z" }), "stale", { current: second });
    await refused(saveWith(back, { ...theirs, assignmentId: first.assignmentId }), "not_found");
    for (const twice of [back, moved])
      await refused(saveWith(back, twice), "invalid_input", { field: "together" });
    expect((await worker.listOwnHours({})).items).toEqual([first, second]);

    expect(await saveWith(back)).toEqual(await saveWith(back));
    expect((await worker.listOwnHours({})).items.map(({ id }) => id)).toEqual([second.id, first.id]);
    expect((await worker.entryHistory(second.id, {})).items).toHaveLength(2);
  });

  test("refuses an entry that breaks a rule, with the field", async () => {
    const agency = await open();
    const current = await draft(agency);
    await refused(draft(agency, { startTime: "15:59", endTime: "18:00" }), "overlap", { current });
    await refused(draft(agency, { endTime: "08:00" }), "hours_out_of_range", { field: "endTime" });
    await refused(draft(agency, { workDate: "2026-06-02" }), "date_in_future", { field: "workDate" });
    await refused(draft(agency, { workDate: "2026-02-30" }), "invalid_input", { field: "workDate" });
    await refused(draft(agency, { assignmentId: randomUUID() }), "not_found", { field: "assignmentId" });
    await refused(draft({ ...agency, worker: agency.customer }), "forbidden");
  });

  test("lists a month in order, page by page, and totals every month", async () => {
    const agency = await open();
    const { worker } = agency;
    const entries = [];
    for (const workDate of ["2026-01-07", "2026-02-02", "2026-01-05", "2026-01-06"])
      entries.push(await draft(agency, { workDate }));
    const { results } = await worker.submitEntries([
      seen(entries[0]),
      { ...seen(entries[1]), id: randomUUID() },
    ]);
    expect(results).toMatchObject([{ ok: true }, { ok: false, code: "not_found" }]);
    const january = await allPages((page) => worker.listOwnHours({ ...page, month: "2026-01", limit: 2 }));
    expect(january.map(({ workDate }) => workDate)).toEqual(["2026-01-05", "2026-01-06", "2026-01-07"]);
    expect((await worker.listOwnHours({ status: "pending" })).items).toMatchObject([{ id: entries[0].id }]);
    expect((await worker.listMonthTotals()).items).toMatchObject([
      { month: "2026-02", draft: 8, pending: 0 },
      { month: "2026-01", draft: 16, pending: 8 },
    ]);
    expect((await worker.listAssignments({})).items).toMatchObject([
      { lastEntry: { workDate: "2026-02-02" } },
    ]);
  });

  test("takes an entry through rejection, resubmission and approval", async () => {
    const agency = await open();
    const { worker, customer, office, assignment } = agency;
    await office.addShift({
      assignmentId: assignment.id,
      startsAt: "2026-01-05T07:00:00Z",
      endsAt: "2026-01-05T14:00:00Z",
    });
    const entry = await submit(agency);
    expect(await customer.inboxCounts()).toEqual({ entries: 1, hours: 8, workers: 1, expenses: 0 });
    await refused(customer.reject("hours", entry, "no"), "reason_length");
    const rejected = await customer.reject("hours", entry, "Left at three");
    expect(rejected).toMatchObject({
      flags: ["off_plan"],
      planned: { endTime: "15:00" },
      reviewerName: "Contact at Nordlager",
    });

    const mended = await worker.saveEntry(entry.id, { ...rejected, endTime: "15:00" });
    expect((await customer.listHoursToReview({ status: "rejected" })).items).toEqual([rejected]);
    const resubmitted = await worker.submitEntry(mended);
    const current = { flags: ["resubmitted"], previous: { endTime: "16:00" } };
    await refused(customer.approve("hours", entry), "stale", { current });
    const approved = await customer.approve("hours", resubmitted);
    expect(await customer.approve("hours", resubmitted)).toEqual(approved);
    await refused(worker.saveEntry(entry.id, { ...approved, note: "Later" }), "wrong_state");

    const actions = async (reader) =>
      (await reader.entryHistory(entry.id, {})).items.map(({ action }) => action);
    expect(await actions(worker)).toEqual([
      "created",
      "submitted",
      "rejected",
      "edited",
      "submitted",
      "approved",
    ]);
    expect(await actions(customer)).toEqual(["submitted", "rejected", "submitted", "approved"]);
  });

  test("approves in bulk with a result for each, and keeps companies and workers apart", async () => {
    const agency = await open();
    const { customer, addCompany, addContact, addUser, assign } = agency;
    const anders = await addUser("worker", "Anders Bak");
    const freja = await submit(agency);
    const his = await submit({ worker: anders, assignment: await assign(anders) });
    const unsent = await draft(agency, { workDate: "2026-01-06" });
    const names = async (reader, worker) =>
      (await reader.listHoursToReview({ status: "pending", worker })).items.map(
        ({ workerName }) => workerName,
      );
    expect(await names(customer)).toEqual(["Anders Bak", "Freja Holm"]);
    expect(await names(customer, "HOL")).toEqual(["Freja Holm"]);

    const stranger = (await addCompany("Hotel Syd")).customer;
    expect(await names(stranger)).toEqual([]);
    await refused(stranger.approve("hours", freja), "not_found");
    await refused(anders.entryHistory(freja.id, {}), "not_found");

    await (await addContact("A colleague")).approve("hours", his);
    const { results } = await customer.approveMany("hours", [freja, his, unsent].map(seen));
    expect(results.map(({ code }) => code)).toEqual([undefined, "wrong_state", "not_found"]);
  });
}
