import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { log } from "@/server/config/log";
import { createPlacement } from "../../support/agency";
import { approve, january } from "../../support/decisions";
import { startTestServer } from "../../support/test-server";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const OVERLAP = { code: "23P01" };
const READ_ONLY = { code: "23000" };

const insertBeside = (entry, date, start, end) =>
  server.sql(
    `insert into time_entries (id, worker_id, assignment_id, work_date, start_time, end_time, break_minutes,
       hours, clock_change_minutes, status, updated_at)
     values (gen_random_uuid(), $1, $2, $3, $4, $5, 0, 1, 0, 'draft', now()) returning id`,
    [entry.workerId, entry.assignmentId, date, start, end],
  );

const update = (entry, change) => server.sql(`update time_entries set ${change} where id = $1`, [entry.id]);

test("the database refuses an overlap that is inserted, moved into place or undeleted", async () => {
  const { worker, assignment } = await createPlacement(server.url);
  const deleted = await worker.draft(assignment, { startTime: "21:00", endTime: "23:00" });
  await worker.must.delete(`/hours/${deleted.id}`);
  const night = await worker.draft(assignment, { startTime: "22:00", endTime: "06:00" });

  await expect(insertBeside(night, "2026-01-05", "14:00", "22:01")).rejects.toMatchObject(OVERLAP);
  await expect(insertBeside(night, "2026-01-06", "05:59", "13:00")).rejects.toMatchObject(OVERLAP);
  const [touching] = await insertBeside(night, "2026-01-06", "06:00", "13:00");
  await expect(update(touching, "start_time = '05:00'")).rejects.toMatchObject(OVERLAP);
  await expect(update(deleted, "status = 'draft'")).rejects.toMatchObject(OVERLAP);
});

test("the database refuses to change or delete an approved entry", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  await approve(customer, entry);
  for (const change of ["hours = 12", "status = 'pending'", "note = 'Afterwards'", "end_time = '20:00'"])
    await expect(update(entry, change)).rejects.toMatchObject(READ_ONLY);
  await expect(server.sql("delete from time_entries where id = $1", [entry.id])).rejects.toMatchObject(
    READ_ONLY,
  );
});

test("a change whose history cannot be written is not made", async () => {
  const { worker, customer, assignment } = await createPlacement(server.url);
  const entry = await worker.submit(assignment);
  vi.spyOn(log, "error").mockReturnValue(log);
  await server.sql(
    `alter table entry_events add check (actor_id not in ('${worker.id}', '${customer.id}')) not valid`,
  );
  expect((await approve(customer, entry)).code).toBe("server_error");
  expect((await worker.save(assignment, january(6))).code).toBe("server_error");
  expect((await worker.must.get("/hours")).items).toEqual([entry]);
});
