-- A worker's entries never overlap. An exclusion constraint would say so too, but it deadlocks under
-- simultaneous saves and checks again on every approval. The lock makes one worker's writes take turns,
-- and the query after it sees what the previous one committed.
CREATE FUNCTION entry_span(work_date date, start_time time, end_time time) RETURNS tsrange
LANGUAGE sql IMMUTABLE AS $$
  SELECT tsrange(work_date + start_time, work_date + (end_time < start_time)::int + end_time)
$$;
--> statement-breakpoint
CREATE FUNCTION refuse_overlap() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF current_setting('transaction_isolation') NOT IN ('read committed', 'read uncommitted') THEN
    RAISE feature_not_supported USING MESSAGE = 'time entries are written at the read committed level';
  END IF;
  PERFORM pg_advisory_xact_lock(hashtextextended(NEW.worker_id::text, 0));
  IF EXISTS (
    SELECT FROM time_entries other
    WHERE other.worker_id = NEW.worker_id
      AND other.work_date BETWEEN NEW.work_date - 1 AND NEW.work_date + 1
      AND other.id <> NEW.id
      AND other.status <> 'deleted'
      AND entry_span(other.work_date, other.start_time, other.end_time)
        && entry_span(NEW.work_date, NEW.start_time, NEW.end_time)
  ) THEN
    RAISE exclusion_violation USING MESSAGE = 'a worker''s time entries must not overlap';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER new_entry_overlap AFTER INSERT ON time_entries
FOR EACH ROW WHEN (NEW.status <> 'deleted') EXECUTE FUNCTION refuse_overlap();
--> statement-breakpoint
CREATE TRIGGER moved_entry_overlap AFTER UPDATE ON time_entries
FOR EACH ROW WHEN (
  NEW.status <> 'deleted'
  AND (OLD.status = 'deleted' OR (OLD.worker_id, OLD.work_date, OLD.start_time, OLD.end_time)
    <> (NEW.worker_id, NEW.work_date, NEW.start_time, NEW.end_time))
) EXECUTE FUNCTION refuse_overlap();
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation USING MESSAGE = 'an approved time entry is read-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER approved_entry_read_only AFTER UPDATE ON time_entries
FOR EACH ROW WHEN (OLD.status = 'approved') EXECUTE FUNCTION refuse_change();
