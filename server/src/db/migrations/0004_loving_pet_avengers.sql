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
