DROP INDEX "time_entries_by_worker";--> statement-breakpoint
CREATE INDEX "time_entries_by_assignment" ON "time_entries" USING btree ("assignment_id","work_date","start_time");--> statement-breakpoint
CREATE INDEX "time_entries_decided_by_month" ON "time_entries" USING btree ("company_id","status",left("submission" ->> 'workDate', 7),"reviewed_at","id") WHERE "time_entries"."reviewed_at" is not null;--> statement-breakpoint
CREATE INDEX "expenses_by_company_date" ON "expenses" USING btree ("company_id","expense_date","id");--> statement-breakpoint
CREATE INDEX "time_entries_by_worker" ON "time_entries" USING btree ("worker_id","work_date","start_time","status","hours");--> statement-breakpoint
-- An approved entry goes only when the records of a deleted worker are purged.
CREATE FUNCTION refuse_early_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM users WHERE id = OLD.worker_id AND erased_at IS NULL) THEN
    RAISE integrity_constraint_violation USING MESSAGE = 'an approved time entry is read-only';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER approved_entry_kept AFTER DELETE ON time_entries
FOR EACH ROW WHEN (OLD.status = 'approved') EXECUTE FUNCTION refuse_early_delete();
