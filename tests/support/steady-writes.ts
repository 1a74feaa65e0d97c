import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { expect } from "vitest";
import { daysAfter } from "@shared/rules/wall-clock";
import { createPlacement, entryValues, seen } from "./agency";
import { fileForm, httpClient } from "./http";
import { expenseValues, photo } from "./worker-files";

/**
 * Four workers save and submit hours and expenses without a pause, and their customer approves. Like the app,
 * each sends a request again until it is answered. `serving` gives the server to call, once there is one.
 */
export async function startSteadyWrites(serving) {
  const { agency, office, company, customer } = await createPlacement((await serving()).url);
  const receipt = await photo();
  const tally = { acknowledged: 0, interrupted: 0, entries: [], expenses: [] };
  let [isStopping, failure] = [false, undefined];

  async function insist(user, method, path, body) {
    while (!failure) {
      const reply = await httpClient((await serving()).url, user.token)
        .send(method, path, body)
        .catch(() => undefined);
      if (reply?.status < 300) {
        tally.acknowledged++;
        return reply.body;
      }
      if (reply && reply.status !== 503) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
      tally.interrupted++;
      await pause(50);
    }
    throw failure;
  }

  async function write({ worker, assignment }) {
    for (let day = 0; !isStopping; day++) {
      const [entry, expense] = [`/hours/${randomUUID()}`, `/expenses/${randomUUID()}`];
      const draft = await insist(
        worker,
        "PUT",
        entry,
        entryValues(assignment.id, { workDate: daysAfter("2020-01-01", day) }),
      );
      const pending = await insist(worker, "POST", `${entry}/submit`, seen(draft));
      tally.entries.push((await insist(customer, "POST", `${entry}/approve`, seen(pending))).id);
      const { url } = await insist(worker, "POST", "/media", fileForm(receipt, "receipt.jpg"));
      tally.expenses.push((await insist(worker, "PUT", expense, expenseValues(assignment, url))).id);
    }
  }

  const workers = await Promise.all(Array.from({ length: 4 }, () => agency.addWorker()));
  const placed = await Promise.all(
    workers.map(async (worker) => ({ worker, assignment: await company.assign(worker) })),
  );
  const writing = Promise.all(placed.map(write)).catch((error) => (failure ??= error));

  async function listed(client, path, cursor = "") {
    const { items, nextCursor } = await client.must.get(`${path}?limit=500&cursor=${cursor}`);
    return nextCursor ? [...items, ...(await listed(client, path, nextCursor))] : items;
  }

  return {
    tally,
    abandon: () => void (failure ??= new Error("The test has ended")),

    /** Waits until so many more requests have been acknowledged, or interrupted. */
    async until(count, counter = "acknowledged") {
      for (const wanted = tally[counter] + count; tally[counter] < wanted; await pause(2))
        if (failure) throw failure;
    },

    /** Ends the writing, and checks that what is stored is what was acknowledged, each thing once. */
    async expectAllStoredOnce() {
      isStopping = true;
      await writing;
      if (failure) throw failure;
      const { url } = await serving();
      const [asOffice, asCustomer] = [office, customer].map(({ token }) => httpClient(url, token));
      const [entries, expenses] = [
        await listed(asOffice, "/office/hours"),
        await listed(asOffice, "/office/expenses"),
      ];
      expect(entries.map(({ id }) => id).sort()).toEqual(tally.entries.sort());
      expect(expenses.map(({ id }) => id).sort()).toEqual(tally.expenses.sort());
      for (const { id, workerId } of entries) {
        const owner = httpClient(url, workers.find((worker) => worker.id === workerId).token);
        const history = await owner.must.get(`/hours/${id}/history`);
        expect(history.items.map(({ action }) => action)).toEqual(["created", "submitted", "approved"]);
      }
      for (const { receiptUrl } of expenses)
        expect(
          (await asCustomer.get(receiptUrl)).bytes.subarray(-2).toString("hex"),
          "a JPEG's last bytes",
        ).toBe("ffd9");
      const run = await asOffice.must.post("/office/payroll-runs", { through: "2099-01-01" });
      expect(run).toMatchObject({ entries: entries.length, hours: 8 * entries.length });
    },
  };
}
