CREATE TABLE "account_secret" (
	"id" integer PRIMARY KEY NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"phone_hash" text NOT NULL,
	"stars" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"devices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "accounts_phone_hash_unique" UNIQUE("phone_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "complexes" (
	"id" text PRIMARY KEY NOT NULL,
	"record" jsonb NOT NULL,
	"schedule" jsonb NOT NULL,
	"unit_types" jsonb NOT NULL,
	"first_day" date,
	"last_day" date,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_version" (
	"id" integer PRIMARY KEY NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "details" (
	"kind" text NOT NULL,
	"complex_id" text NOT NULL,
	"records" jsonb NOT NULL,
	CONSTRAINT "details_complex_id_kind_pk" PRIMARY KEY("complex_id","kind")
);
--> statement-breakpoint
CREATE TABLE "deal_months" (
	"service" text NOT NULL,
	"code" text NOT NULL,
	"month" text NOT NULL,
	"deals" jsonb NOT NULL,
	"listed" integer NOT NULL,
	"read_on" date NOT NULL,
	CONSTRAINT "deal_months_service_code_month_pk" PRIMARY KEY("service","code","month")
);
--> statement-breakpoint
CREATE TABLE "notice_results" (
	"notice_id" text PRIMARY KEY NOT NULL,
	"lines" jsonb NOT NULL,
	"units" integer NOT NULL,
	"applicants" integer NOT NULL,
	"read_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"complex_id" text NOT NULL,
	"origin" text NOT NULL,
	"version" text,
	"last_check" text,
	"findings" jsonb,
	"problem" text,
	CONSTRAINT "announcements_complex_id_origin_pk" PRIMARY KEY("complex_id","origin")
);
--> statement-breakpoint
CREATE TABLE "manual_entries" (
	"complex_id" text PRIMARY KEY NOT NULL,
	"entry" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"complex_id" text NOT NULL,
	"facts" jsonb NOT NULL,
	"clues" jsonb NOT NULL,
	"listed" boolean NOT NULL,
	"first_read_at" bigint NOT NULL,
	"last_read_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "portal_calls" (
	"day" date NOT NULL,
	"service" text NOT NULL,
	"source" text NOT NULL,
	"calls" integer NOT NULL,
	"refused" boolean DEFAULT false NOT NULL,
	CONSTRAINT "portal_calls_day_service_source_pk" PRIMARY KEY("day","service","source")
);
--> statement-breakpoint
CREATE TABLE "source_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"last_attempt_at" text NOT NULL,
	"last_success_at" text,
	"read_through" date,
	"rows" integer DEFAULT 0 NOT NULL,
	"rejected" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"warnings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"error" text
);
--> statement-breakpoint
CREATE INDEX "sign_in_counts_expiry" ON "sign_in_counts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notices_by_complex" ON "notices" USING btree ("complex_id");