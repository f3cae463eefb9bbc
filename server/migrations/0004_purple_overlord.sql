ALTER TABLE "challenges" DROP CONSTRAINT "challenges_member";--> statement-breakpoint
CREATE INDEX "challenges_by_member" ON "challenges" USING btree ("member_id");