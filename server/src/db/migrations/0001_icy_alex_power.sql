CREATE TABLE "announcements" (
	"complex_id" text NOT NULL,
	"origin" text NOT NULL,
	"version" text,
	"findings" jsonb,
	"problem" text,
	"checked_on" date NOT NULL,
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
	"listed" boolean NOT NULL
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
	"rows" integer DEFAULT 0 NOT NULL,
	"rejected" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"warnings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"error" text
);
