CREATE TABLE "category_edits" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "month_digests" (
	"member_id" uuid NOT NULL,
	"month" text NOT NULL,
	"claim" uuid NOT NULL,
	"basis" text,
	"figures" "bytea",
	"balances" "bytea",
	"words" "bytea",
	CONSTRAINT "month_digests_member_id_month_pk" PRIMARY KEY("member_id","month")
);
--> statement-breakpoint
ALTER TABLE "category_edits" ADD CONSTRAINT "category_edits_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_digests" ADD CONSTRAINT "month_digests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;