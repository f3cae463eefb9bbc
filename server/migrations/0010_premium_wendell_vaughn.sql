CREATE TABLE "borrowers" (
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "borrowers_member_id_pk" PRIMARY KEY("member_id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "plans_member_id_pk" PRIMARY KEY("member_id")
);
--> statement-breakpoint
ALTER TABLE "borrowers" ADD CONSTRAINT "borrowers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;