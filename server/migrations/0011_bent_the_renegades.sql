CREATE TABLE "upcoming_choices" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"wants_texts" boolean DEFAULT false NOT NULL,
	"checked_on" date,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upcoming_habits" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "upcoming_choices" ADD CONSTRAINT "upcoming_choices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upcoming_habits" ADD CONSTRAINT "upcoming_habits_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "upcoming_choices_due" ON "upcoming_choices" USING btree ("wants_texts","checked_on");