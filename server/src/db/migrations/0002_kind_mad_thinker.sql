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
ALTER TABLE "announcements" ADD COLUMN "last_check" text;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "clues" jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "first_read_at" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "last_read_at" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "source_runs" ADD COLUMN "read_through" date;--> statement-breakpoint
CREATE INDEX "sign_in_counts_expiry" ON "sign_in_counts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "notices_by_complex" ON "notices" USING btree ("complex_id");