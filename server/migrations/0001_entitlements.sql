CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"access_code" text NOT NULL,
	"redeem_limit" integer NOT NULL,
	"redeemed_count" integer DEFAULT 0 NOT NULL,
	"user_id" uuid,
	"store" text,
	"transaction_id" text,
	"is_refunded" boolean DEFAULT false NOT NULL,
	"changed_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entitlements_access_code_unique" UNIQUE("access_code"),
	CONSTRAINT "entitlements_transaction_unique" UNIQUE("store","transaction_id"),
	CONSTRAINT "entitlements_within_limit" CHECK ("entitlements"."redeemed_count" <= "entitlements"."redeem_limit")
);
--> statement-breakpoint
CREATE TABLE "pro_holders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entitlement_id" uuid NOT NULL,
	"token_hash" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pro_holders_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pro_holders" ADD CONSTRAINT "pro_holders_entitlement_id_entitlements_id_fk" FOREIGN KEY ("entitlement_id") REFERENCES "public"."entitlements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_by_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "pro_holders_one_purchaser" ON "pro_holders" USING btree ("entitlement_id") WHERE "pro_holders"."token_hash" IS NULL;