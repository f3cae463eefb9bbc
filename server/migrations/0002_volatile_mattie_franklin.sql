CREATE TABLE "credit_files" (
	"member_id" uuid NOT NULL,
	"bureau" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "credit_files_member_id_bureau_pk" PRIMARY KEY("member_id","bureau")
);
--> statement-breakpoint
CREATE TABLE "own_scores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loan_reports" (
	"member_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "loan_reports_member_id_source_id_pk" PRIMARY KEY("member_id","source_id")
);
--> statement-breakpoint
ALTER TABLE "credit_files" ADD CONSTRAINT "credit_files_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_scores" ADD CONSTRAINT "own_scores_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_reports" ADD CONSTRAINT "loan_reports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "own_scores_member" ON "own_scores" USING btree ("member_id");