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
	CONSTRAINT "details_kind_complex_id_pk" PRIMARY KEY("kind","complex_id")
);
