CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"excluded" boolean DEFAULT false NOT NULL,
	"repeated_rows" integer DEFAULT 0 NOT NULL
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
ALTER TABLE "card_targets" DROP CONSTRAINT "card_targets_card_id_holdings_id_fk";
--> statement-breakpoint
ALTER TABLE "history_days" DROP CONSTRAINT "history_days_holding_id_holdings_id_fk";
--> statement-breakpoint
ALTER TABLE "ledger_accounts" ADD CONSTRAINT "ledger_accounts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_source_id_ledger_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."ledger_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_holdings" ADD CONSTRAINT "ledger_holdings_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_pairings" ADD CONSTRAINT "ledger_pairings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_sources" ADD CONSTRAINT "ledger_sources_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_accounts_member" ON "ledger_accounts" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_member" ON "ledger_holdings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_source" ON "ledger_holdings" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "ledger_holdings_account" ON "ledger_holdings" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ledger_sources_member" ON "ledger_sources" USING btree ("member_id");