CREATE TABLE "borrowers" (
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "borrowers_member_id_pk" PRIMARY KEY("member_id")
);
--> statement-breakpoint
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
CREATE TABLE "watches" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loan_reports" (
	"member_id" uuid NOT NULL,
	"source_id" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "loan_reports_member_id_source_id_pk" PRIMARY KEY("member_id","source_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "category_edits" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"excluded" boolean DEFAULT false NOT NULL,
	"repeated_rows" integer DEFAULT 0 NOT NULL,
	"sealed" "bytea"
);
--> statement-breakpoint
CREATE TABLE "ledger_holdings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"account_id" uuid,
	"position" integer NOT NULL,
	"state" text NOT NULL,
	"as_of" timestamp (3) with time zone,
	"covered_from" date,
	"covered_to" date,
	"history_status" text NOT NULL,
	"history_percent" integer NOT NULL,
	"row_count" integer NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_pairings" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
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
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "plans_member_id_pk" PRIMARY KEY("member_id")
);
--> statement-breakpoint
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
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"sealed" "bytea" NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "card_targets" DROP CONSTRAINT "card_targets_card_id_holdings_id_fk";
--> statement-breakpoint
ALTER TABLE "history_days" DROP CONSTRAINT "history_days_holding_id_holdings_id_fk";
--> statement-breakpoint
DROP INDEX "raise_requests_one_open";--> statement-breakpoint
ALTER TABLE "snapshots" ADD COLUMN "bureau" text;--> statement-breakpoint
ALTER TABLE "history_days" ADD COLUMN "awaits_won" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "absence_warned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "raise_requests" ADD COLUMN "lead_id" uuid;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "started_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "summaries" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "borrowers" ADD CONSTRAINT "borrowers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_files" ADD CONSTRAINT "credit_files_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_scores" ADD CONSTRAINT "own_scores_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loan_reports" ADD CONSTRAINT "loan_reports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "category_edits" ADD CONSTRAINT "category_edits_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_accounts" ADD CONSTRAINT "ledger_accounts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_source_id_ledger_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."ledger_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_pairings" ADD CONSTRAINT "ledger_pairings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_sources" ADD CONSTRAINT "ledger_sources_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_digests" ADD CONSTRAINT "month_digests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upcoming_choices" ADD CONSTRAINT "upcoming_choices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upcoming_habits" ADD CONSTRAINT "upcoming_habits_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "own_scores_member" ON "own_scores" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "watches_due" ON "watches" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "imports_member" ON "imports" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ledger_accounts_member" ON "ledger_accounts" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_member" ON "ledger_holdings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_source" ON "ledger_holdings" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_account" ON "ledger_holdings" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ledger_sources_member" ON "ledger_sources" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "notices_member" ON "notices" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_target" ON "notices" USING btree ("member_id","target_id");--> statement-breakpoint
CREATE INDEX "upcoming_choices_due" ON "upcoming_choices" USING btree ("wants_texts","checked_on");--> statement-breakpoint
CREATE INDEX "devices_member" ON "devices" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "receipts_expiry" ON "receipts" USING btree ("expires_at");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "raise_requests_lead" ON "raise_requests" USING btree ("lead_id") WHERE "raise_requests"."lead_id" is not null;--> statement-breakpoint
CREATE INDEX "raise_requests_open" ON "raise_requests" USING btree ("member_id") WHERE "raise_requests"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_device" ON "sessions" USING btree ("device_id");