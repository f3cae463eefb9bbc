CREATE TABLE "agent_accesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"agent_id" uuid,
	"action" text NOT NULL,
	"record_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificate_sign_ins" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"enabled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signed_consents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"approval_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"spent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid,
	"sealed" "bytea" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "challenges_member" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "card_targets" (
	"card_id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comparisons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"sealed_offers" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consent_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"granted" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inquiries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inquiry_replies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"inquiry_id" uuid NOT NULL,
	"agent_id" uuid,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inquiry_replies_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sealed" "bytea" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history_cursors" (
	"holding_id" uuid NOT NULL,
	"stream" text NOT NULL,
	"member_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"status" text NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"covered_from" date,
	"covered_through" date,
	"pass_from" date,
	"pass_to" date,
	"remaining_to" date,
	CONSTRAINT "history_cursors_holding_id_stream_pk" PRIMARY KEY("holding_id","stream")
);
--> statement-breakpoint
CREATE TABLE "history_days" (
	"holding_id" uuid NOT NULL,
	"day" date NOT NULL,
	"member_id" uuid NOT NULL,
	"row_count" integer NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "history_days_holding_id_day_pk" PRIMARY KEY("holding_id","day")
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"state" text NOT NULL,
	"excluded" boolean DEFAULT false NOT NULL,
	"position" integer NOT NULL,
	"synced_at" timestamp (3) with time zone,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_grants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"is_refused" boolean DEFAULT false NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "link_grants_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "link_revocations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"institution_hash" "bytea" NOT NULL,
	"sealed" "bytea" NOT NULL,
	"status" text NOT NULL,
	"failure" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"sync_phase" text,
	"sync_id" uuid,
	"runner_id" uuid,
	"sync_reason" text NOT NULL,
	"last_sync_at" timestamp (3) with time zone NOT NULL,
	"next_sync_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"next_notice_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "links_member_institution" UNIQUE("member_id","institution_hash")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"demo" boolean NOT NULL,
	"edition" text NOT NULL,
	"institution_id" text NOT NULL,
	"institution_kind" text NOT NULL,
	"search_text" text NOT NULL,
	"min_age" integer,
	"max_age" integer,
	"last_day" date,
	"rates" jsonb NOT NULL,
	"listing" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "raise_files" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "raise_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "raise_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_cut_diagnoses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "valuations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotent_replies" (
	"member_id" uuid NOT NULL,
	"key_hash" "bytea" NOT NULL,
	"record_id" text,
	"sealed" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotent_replies_member_id_key_hash_pk" PRIMARY KEY("member_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"email_hash" "bytea" NOT NULL,
	"ci_hash" "bytea",
	"phone_hash" "bytea",
	"password_hash" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"consents" jsonb NOT NULL,
	"is_agent" boolean DEFAULT false NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_email" UNIQUE("email_hash"),
	CONSTRAINT "members_ci" UNIQUE("ci_hash")
);
--> statement-breakpoint
CREATE TABLE "service_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"retiring_master_id" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"last_used_pair_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "summaries" (
	"member_id" uuid NOT NULL,
	"part" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "summaries_member_id_part_pk" PRIMARY KEY("member_id","part")
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_id" uuid,
	"access_hash" "bytea" NOT NULL,
	"refresh_hash" "bytea" NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "token_pairs_access" UNIQUE("access_hash"),
	CONSTRAINT "token_pairs_refresh" UNIQUE("refresh_hash")
);
--> statement-breakpoint
ALTER TABLE "agent_accesses" ADD CONSTRAINT "agent_accesses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_accesses" ADD CONSTRAINT "agent_accesses_agent_id_members_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificate_sign_ins" ADD CONSTRAINT "certificate_sign_ins_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signed_consents" ADD CONSTRAINT "signed_consents_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_targets" ADD CONSTRAINT "card_targets_card_id_holdings_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_targets" ADD CONSTRAINT "card_targets_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_changes" ADD CONSTRAINT "consent_changes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshots" ADD CONSTRAINT "snapshots_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiry_replies" ADD CONSTRAINT "inquiry_replies_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiry_replies" ADD CONSTRAINT "inquiry_replies_inquiry_id_inquiries_id_fk" FOREIGN KEY ("inquiry_id") REFERENCES "public"."inquiries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiry_replies" ADD CONSTRAINT "inquiry_replies_agent_id_members_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_cursors" ADD CONSTRAINT "history_cursors_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_cursors" ADD CONSTRAINT "history_cursors_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_days" ADD CONSTRAINT "history_days_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_days" ADD CONSTRAINT "history_days_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_grants" ADD CONSTRAINT "link_grants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_grants" ADD CONSTRAINT "link_grants_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raise_files" ADD CONSTRAINT "raise_files_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raise_records" ADD CONSTRAINT "raise_records_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raise_requests" ADD CONSTRAINT "raise_requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_cut_diagnoses" ADD CONSTRAINT "rate_cut_diagnoses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valuations" ADD CONSTRAINT "valuations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotent_replies" ADD CONSTRAINT "idempotent_replies_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "summaries" ADD CONSTRAINT "summaries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "agent_accesses_member" ON "agent_accesses" USING btree ("member_id","at");--> statement-breakpoint
CREATE INDEX "agent_accesses_agent" ON "agent_accesses" USING btree ("agent_id","at");--> statement-breakpoint
CREATE INDEX "approvals_member" ON "approvals" USING btree ("member_id","created_at");--> statement-breakpoint
CREATE INDEX "approvals_age" ON "approvals" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "signed_consents_member" ON "signed_consents" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "card_targets_member" ON "card_targets" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "comparisons_member" ON "comparisons" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "consent_changes_member" ON "consent_changes" USING btree ("member_id","at","id");--> statement-breakpoint
CREATE INDEX "snapshots_member" ON "snapshots" USING btree ("member_id","fetched_at","id");--> statement-breakpoint
CREATE INDEX "inquiries_member" ON "inquiries" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inquiries_waiting" ON "inquiries" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "inquiries_done" ON "inquiries" USING btree ("created_at","id") WHERE status <> 'open';--> statement-breakpoint
CREATE INDEX "inquiry_replies_thread" ON "inquiry_replies" USING btree ("inquiry_id","position");--> statement-breakpoint
CREATE INDEX "inquiry_replies_member" ON "inquiry_replies" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "inquiry_replies_agent" ON "inquiry_replies" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "history_cursors_member" ON "history_cursors" USING btree ("member_id","link_id");--> statement-breakpoint
CREATE INDEX "history_days_member" ON "history_days" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "holdings_member" ON "holdings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "holdings_link" ON "holdings" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "link_grants_member" ON "link_grants" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "link_grants_link" ON "link_grants" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "link_revocations_due" ON "link_revocations" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "links_next_sync" ON "links" USING btree ("next_sync_at");--> statement-breakpoint
CREATE INDEX "links_expiry" ON "links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "links_next_notice" ON "links" USING btree ("next_notice_at");--> statement-breakpoint
CREATE INDEX "products_kind" ON "products" USING btree ("kind");--> statement-breakpoint
CREATE INDEX "raise_files_due" ON "raise_files" USING btree ("due_at","member_id");--> statement-breakpoint
CREATE INDEX "raise_records_member" ON "raise_records" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "raise_requests_member" ON "raise_requests" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "raise_requests_one_open" ON "raise_requests" USING btree ("member_id") WHERE "raise_requests"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "rate_cut_diagnoses_member" ON "rate_cut_diagnoses" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_member" ON "reports" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("member_id") WHERE status <> 'published';--> statement-breakpoint
CREATE INDEX "reports_waiting" ON "reports" USING btree ("created_at","id") WHERE status <> 'published';--> statement-breakpoint
CREATE INDEX "reports_done" ON "reports" USING btree ("created_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "valuations_member" ON "valuations" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "counters_expiry" ON "counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "idempotent_replies_expiry" ON "idempotent_replies" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "members_phone" ON "members" USING btree ("phone_hash");--> statement-breakpoint
CREATE INDEX "members_unverified" ON "members" USING btree ("created_at") WHERE "members"."verified_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "token_pairs_member" ON "token_pairs" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "token_pairs_session" ON "token_pairs" USING btree ("session_id");