CREATE TABLE "unpaid_entries" (
	"entry_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"work_date" date NOT NULL
);
--> statement-breakpoint
CREATE INDEX "unpaid_entries_by_company" ON "unpaid_entries" USING btree ("company_id","work_date");--> statement-breakpoint
CREATE INDEX "entry_events_decisions" ON "entry_events" USING btree ("actor_id") WHERE "entry_events"."action" in ('approved', 'rejected');--> statement-breakpoint
-- The database keeps the list itself, so that an entry is paid however it came to be approved.
CREATE FUNCTION await_payroll() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_LEVEL = 'ROW' THEN
    INSERT INTO unpaid_entries VALUES (NEW.id, NEW.company_id, NEW.work_date);
  ELSE
    INSERT INTO unpaid_entries SELECT id, company_id, work_date FROM changed WHERE status = 'approved';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- An approved entry is never updated again, so it is listed once.
CREATE TRIGGER approved_entries_unpaid AFTER UPDATE ON time_entries REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION await_payroll();
--> statement-breakpoint
CREATE TRIGGER new_entry_unpaid AFTER INSERT ON time_entries
FOR EACH ROW WHEN (NEW.status = 'approved') EXECUTE FUNCTION await_payroll();
--> statement-breakpoint
INSERT INTO unpaid_entries SELECT id, company_id, work_date FROM time_entries
WHERE status = 'approved' AND NOT EXISTS (SELECT FROM payroll_lines WHERE entry_id = time_entries.id);
