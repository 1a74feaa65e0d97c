import { readFile } from "node:fs/promises";
import { expect, onTestFinished, test } from "vitest";
import { createDeployment } from "../support/deployment";
import { httpClient } from "../support/http";

const RELEASE = "tests/fixtures/releases/0.1.0";

test("an entry that release 0.1.0 left approved and unpaid is paid once after the upgrade", async () => {
  const { officeKey } = JSON.parse(await readFile(`${RELEASE}/agency.json`, "utf8"));
  const deployment = await createDeployment();
  onTestFinished(() => deployment.remove());
  await deployment.sql(await readFile(`${RELEASE}/database.sql`, "utf8"));
  const [{ id }] = await deployment.sql(
    "update public.time_entries set status = 'approved', reviewed_at = now() where status = 'pending' returning id",
  );

  const office = httpClient((await deployment.start()).url, officeKey);
  const run = () => office.must.post("/office/payroll-runs", { through: "2026-01-31" });
  const [first, second] = [await run(), await run()];
  expect([first.entries, second.entries]).toEqual([1, 0]);
  expect(String((await office.get(`/office/payroll-runs/${first.id}/csv`)).bytes)).toContain(id);
});
