-- The planner learns nothing from a partial index. Without this it takes a month for a handful of rows,
-- and sorts all of a company's month instead of reading one page from time_entries_decided_by_month.
CREATE STATISTICS time_entries_months ON (left(submission ->> 'workDate', 7)) FROM time_entries;
--> statement-breakpoint
ANALYZE time_entries;
