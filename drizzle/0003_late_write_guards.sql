CREATE TABLE "early_deletions" (
	"worker_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "early_deletions_worker_id_entry_id_pk" PRIMARY KEY("worker_id","entry_id")
);
--> statement-breakpoint
ALTER TABLE "early_deletions" ADD CONSTRAINT "early_deletions_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A draft's deletion can overtake its first save. The lock is the one that refuse_overlap takes.
CREATE FUNCTION refuse_deleted_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(NEW.worker_id::text, 0));
  IF EXISTS (SELECT FROM early_deletions WHERE worker_id = NEW.worker_id AND entry_id = NEW.id) THEN
    RAISE SQLSTATE 'TS001' USING MESSAGE = 'the time entry has been deleted';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER new_entry_undeleted AFTER INSERT ON time_entries
FOR EACH ROW EXECUTE FUNCTION refuse_deleted_entry();
--> statement-breakpoint
-- A slow request can pass the access check and arrive after its user's deletion. A deletion holds the
-- user's row, so the write either comes first and is erased, or comes second and is refused.
-- The argument names the column that holds the user.
CREATE FUNCTION refuse_erased_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  owner_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT erased_at FROM users WHERE id = owner_id FOR KEY SHARE) IS NOT NULL THEN
    RAISE SQLSTATE 'TS002' USING MESSAGE = 'the user has been deleted';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON time_entries
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON early_deletions
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON expenses
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON payslips
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON cv_entries
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON documents
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON assignments
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('worker_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON media
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('owner_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON two_factor
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('user_id');
--> statement-breakpoint
CREATE TRIGGER unerased_user BEFORE INSERT ON privacy_requests
FOR EACH ROW EXECUTE FUNCTION refuse_erased_user('user_id');
--> statement-breakpoint
-- Shifts come by the thousand, and need no lock: a deletion takes its turn with changes to the plan.
CREATE FUNCTION refuse_erased_workers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM users WHERE erased_at IS NOT NULL AND id = ANY (ARRAY(SELECT worker_id FROM added))) THEN
    RAISE SQLSTATE 'TS002' USING MESSAGE = 'the user has been deleted';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER unerased_workers AFTER INSERT ON shifts REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION refuse_erased_workers();
