CREATE TABLE "receipts" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "receipts_expiry" ON "receipts" USING btree ("expires_at");