CREATE TABLE "agencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_code" text NOT NULL,
	"name" text NOT NULL,
	"default_currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"office_key_hash" text NOT NULL,
	CONSTRAINT "agencies_company_code" UNIQUE("company_code"),
	CONSTRAINT "agencies_office_key" UNIQUE("office_key_hash")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text,
	"issued_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text,
	"awaits_code" boolean NOT NULL,
	"last_refresh_hash" text NOT NULL,
	"push_token" text,
	"push_platform" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_push_token" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_names" (
	"agency_id" uuid NOT NULL,
	"name" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sign_in_names_name" PRIMARY KEY("agency_id","name")
);
--> statement-breakpoint
CREATE TABLE "two_factor" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"factor" jsonb,
	"unconfirmed" jsonb,
	"last_totp_step" integer DEFAULT 0 NOT NULL,
	"sms_code" jsonb,
	"sms_sent_at" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"recovery_hashes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"wrong_codes" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"role" text NOT NULL,
	"customer_company_id" uuid,
	"username" text NOT NULL,
	"email" text,
	"employee_number" text,
	"full_name" text NOT NULL,
	"phone" text,
	"address" text,
	"summary" text,
	"language" text DEFAULT 'da' NOT NULL,
	"password_hash" text,
	"has_issued_password" boolean DEFAULT true NOT NULL,
	"biometrics_enabled" boolean DEFAULT false NOT NULL,
	"two_factor_method" text DEFAULT 'none' NOT NULL,
	"shift_reminders" boolean DEFAULT false NOT NULL,
	"approval_updates" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"erased_at" timestamp(3) with time zone,
	"purge_on" date,
	CONSTRAINT "users_company" CHECK (("users"."role" = 'customer') = ("users"."customer_company_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "wrong_passwords" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "entry_events" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "entry_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entry_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"company_id" uuid,
	"values" jsonb,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "payroll_lines" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"employee_number" text,
	"worker" text NOT NULL,
	"customer" text NOT NULL,
	"order_title" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payroll_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"through" date NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"report" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"work_date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"break_minutes" smallint NOT NULL,
	"note" text,
	"hours" numeric(5, 2) NOT NULL,
	"clock_change_minutes" smallint NOT NULL,
	"status" text NOT NULL,
	"company_id" uuid,
	"submission" jsonb,
	"reject_reason" text,
	"reviewed_by" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"acted_on" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"status" text NOT NULL,
	"ended_on" date,
	"reject_reason" text,
	"reviewed_by" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"acted_on" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shift_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"reported_by" uuid NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "attendance_shift" UNIQUE("shift_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"customer_company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"site" text NOT NULL,
	"reference" text,
	"start_date" date NOT NULL,
	"end_date" date,
	"status" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"work_date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"site" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cv_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"organisation" text,
	"from_date" date,
	"to_date" date
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"media_id" uuid NOT NULL,
	"expires_on" date
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"expense_date" date NOT NULL,
	"amount" numeric(10, 2) NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"media_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"reviewed_by" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"acted_on" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"agency_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payslips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"net_amount" numeric(12, 2) NOT NULL,
	"currency" text NOT NULL,
	"media_id" uuid NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "privacy_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agency_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"refusal_reason" text,
	"result_expires_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_names" ADD CONSTRAINT "sign_in_names_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_names" ADD CONSTRAINT "sign_in_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "two_factor" ADD CONSTRAINT "two_factor_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_customer_company_id_companies_id_fk" FOREIGN KEY ("customer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_runs" ADD CONSTRAINT "payroll_runs_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_company_id_companies_id_fk" FOREIGN KEY ("customer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cv_entries" ADD CONSTRAINT "cv_entries_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_worker_id_users_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "privacy_requests" ADD CONSTRAINT "privacy_requests_agency_id_agencies_id_fk" FOREIGN KEY ("agency_id") REFERENCES "public"."agencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "privacy_requests" ADD CONSTRAINT "privacy_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "companies_by_agency" ON "companies" USING btree ("agency_id","name","id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_names_by_user" ON "sign_in_names" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_employee_number" ON "users" USING btree ("agency_id",lower("employee_number"));--> statement-breakpoint
CREATE INDEX "users_by_agency" ON "users" USING btree ("agency_id","username","id");--> statement-breakpoint
CREATE INDEX "users_by_company" ON "users" USING btree ("customer_company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "entry_events_by_entry" ON "entry_events" USING btree ("entry_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payroll_lines_by_run" ON "payroll_lines" USING btree ("run_id","position");--> statement-breakpoint
CREATE INDEX "payroll_runs_by_agency" ON "payroll_runs" USING btree ("agency_id","created_at","id");--> statement-breakpoint
CREATE INDEX "time_entries_by_worker" ON "time_entries" USING btree ("worker_id","work_date","start_time");--> statement-breakpoint
CREATE INDEX "time_entries_pending" ON "time_entries" USING btree ("company_id","worker_id","work_date") WHERE "time_entries"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "time_entries_decided" ON "time_entries" USING btree ("company_id","status","reviewed_at","id") WHERE "time_entries"."reviewed_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_open" ON "assignments" USING btree ("order_id","worker_id") WHERE "assignments"."status" not in ('rejected', 'ended');--> statement-breakpoint
CREATE INDEX "assignments_by_order" ON "assignments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "assignments_by_worker" ON "assignments" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "assignments_by_company" ON "assignments" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "assignments_by_agency" ON "assignments" USING btree ("agency_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_reference" ON "orders" USING btree ("agency_id",lower("reference"));--> statement-breakpoint
CREATE INDEX "orders_by_company" ON "orders" USING btree ("customer_company_id","start_date","id");--> statement-breakpoint
CREATE INDEX "orders_by_agency" ON "orders" USING btree ("agency_id","start_date","id");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_start" ON "shifts" USING btree ("assignment_id","work_date","starts_at");--> statement-breakpoint
CREATE INDEX "shifts_by_worker" ON "shifts" USING btree ("worker_id","work_date");--> statement-breakpoint
CREATE INDEX "shifts_by_company" ON "shifts" USING btree ("company_id","work_date","starts_at","id");--> statement-breakpoint
CREATE INDEX "shifts_by_agency" ON "shifts" USING btree ("agency_id","work_date","starts_at","id");--> statement-breakpoint
CREATE INDEX "cv_entries_by_worker" ON "cv_entries" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "documents_by_worker" ON "documents" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "documents_by_media" ON "documents" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "expenses_by_worker" ON "expenses" USING btree ("worker_id","expense_date","id");--> statement-breakpoint
CREATE INDEX "expenses_by_company" ON "expenses" USING btree ("company_id","status","expense_date","id");--> statement-breakpoint
CREATE INDEX "expenses_by_agency" ON "expenses" USING btree ("agency_id","expense_date","id");--> statement-breakpoint
CREATE INDEX "expenses_by_media" ON "expenses" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "media_by_owner" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "payslips_by_worker" ON "payslips" USING btree ("worker_id","period_end","id");--> statement-breakpoint
CREATE INDEX "payslips_by_agency" ON "payslips" USING btree ("agency_id","period_end","id");--> statement-breakpoint
CREATE INDEX "payslips_by_media" ON "payslips" USING btree ("media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "privacy_requests_open" ON "privacy_requests" USING btree ("user_id","kind") WHERE "privacy_requests"."status" in ('requested', 'processing');--> statement-breakpoint
CREATE INDEX "privacy_requests_by_user" ON "privacy_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "privacy_requests_by_agency" ON "privacy_requests" USING btree ("agency_id","created_at","id");