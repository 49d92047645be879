ALTER TABLE "announcements" ADD COLUMN "failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "retry_at" bigint;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "validators" jsonb;--> statement-breakpoint
ALTER TABLE "announcements" ADD COLUMN "standing" jsonb;--> statement-breakpoint
ALTER TABLE "manual_entries" ADD COLUMN "standing" jsonb;--> statement-breakpoint
-- A download's version named its link. It now names the file's content, which is not known.
UPDATE "announcements" SET "version" = NULL WHERE "origin" = 'download';--> statement-breakpoint
-- Retitled corrections are matched by the title as it was written.
UPDATE "notices" SET "clues" = "clues" || jsonb_build_object('name', "facts"->'name');--> statement-breakpoint
-- Stored results lack special supply, so all are due once more.
UPDATE "notice_results" SET "read_on" = '2000-01-01';
