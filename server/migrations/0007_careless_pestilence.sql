DROP INDEX "raise_requests_one_open";--> statement-breakpoint
ALTER TABLE "raise_requests" ADD COLUMN "lead_id" uuid;--> statement-breakpoint
CREATE INDEX "raise_requests_lead" ON "raise_requests" USING btree ("lead_id") WHERE "raise_requests"."lead_id" is not null;--> statement-breakpoint
CREATE INDEX "raise_requests_open" ON "raise_requests" USING btree ("member_id") WHERE "raise_requests"."finished_at" is null;