import { expect, onTestFinished, test } from "vitest";
import { createDeployment } from "../support/deployment";

test("an expression in a partial index has statistics of its own, since the planner takes none from there", async () => {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.remove());
  await deployment.start();
  const expressions = await deployment.sql(`
    select indexrelid::regclass::text as index, exists (
      select from pg_statistic_ext
      where stxrelid = indrelid and pg_get_expr(stxexprs, stxrelid) = pg_get_expr(indexprs, indrelid)) as counted
    from pg_index join pg_class on pg_class.oid = indrelid
    where relnamespace = 'public'::regnamespace and indexprs is not null and indpred is not null`);
  expect(expressions).toEqual([{ index: "time_entries_decided_by_month", counted: true }]);
});
