CREATE INDEX "complexes_by_days" ON "complexes" USING btree ("last_day","first_day","id");--> statement-breakpoint
CREATE INDEX "complexes_by_alias" ON "complexes" USING gin (("record" -> 'aliases'));--> statement-breakpoint
CREATE INDEX "complexes_by_composition" ON "complexes" USING btree ("composition_version");