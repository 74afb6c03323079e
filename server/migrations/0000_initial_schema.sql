CREATE TYPE "public"."ai_suggestion" AS ENUM('keep', 'skip', 'none');--> statement-breakpoint
CREATE TYPE "public"."reviewer_status" AS ENUM('active', 'suspended', 'removed');--> statement-breakpoint
CREATE TYPE "public"."share_status" AS ENUM('uploading', 'active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."vote_value" AS ENUM('keep', 'skip');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"is_used" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"share_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text,
	"created_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_photos" (
	"share_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"scene_index" integer NOT NULL,
	"capture_offset_ms" bigint,
	"host_hint" text NOT NULL,
	"ai_suggestion" "ai_suggestion",
	"ai_reason" text,
	"is_removed" boolean DEFAULT false NOT NULL,
	"preview_id" uuid,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"byte_count" integer DEFAULT 0 NOT NULL,
	"created_version" bigint NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "shared_photos_share_id_photo_id_pk" PRIMARY KEY("share_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviewer_orders" (
	"reviewer_id" uuid PRIMARY KEY NOT NULL,
	"photo_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviewers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"share_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"status" "reviewer_status" DEFAULT 'active' NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"last_sequence_number" bigint DEFAULT 0 NOT NULL,
	"finished_round_number" integer,
	"version" bigint NOT NULL,
	CONSTRAINT "reviewers_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"host_user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"code" text NOT NULL,
	"link_token" text NOT NULL,
	"status" "share_status" DEFAULT 'uploading' NOT NULL,
	"show_ai" boolean NOT NULL,
	"expiry_days" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"last_upload_at" timestamp with time zone,
	"round_number" integer DEFAULT 1 NOT NULL,
	"round_photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"shortlist_photo_ids" uuid[],
	"version" bigint DEFAULT 1 NOT NULL,
	"details_version" bigint DEFAULT 1 NOT NULL,
	CONSTRAINT "shares_code_unique" UNIQUE("code"),
	CONSTRAINT "shares_link_token_unique" UNIQUE("link_token"),
	CONSTRAINT "shares_project_unique" UNIQUE("host_user_id","project_id")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"share_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"value" "vote_value",
	"sequence_number" bigint NOT NULL,
	"round_number" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "votes_photo_id_reviewer_id_pk" PRIMARY KEY("photo_id","reviewer_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_reviewers_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."reviewers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_photo_fk" FOREIGN KEY ("share_id","photo_id") REFERENCES "public"."shared_photos"("share_id","photo_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_photos" ADD CONSTRAINT "shared_photos_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviewer_orders" ADD CONSTRAINT "reviewer_orders_reviewer_id_reviewers_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."reviewers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviewers" ADD CONSTRAINT "reviewers_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_host_user_id_users_id_fk" FOREIGN KEY ("host_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_reviewer_id_reviewers_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."reviewers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_photo_fk" FOREIGN KEY ("share_id","photo_id") REFERENCES "public"."shared_photos"("share_id","photo_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notes_by_version" ON "notes" USING btree ("share_id","version");--> statement-breakpoint
CREATE INDEX "notes_by_photo" ON "notes" USING btree ("photo_id","share_id");--> statement-breakpoint
CREATE INDEX "notes_by_author" ON "notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "shared_photos_by_version" ON "shared_photos" USING btree ("share_id","version");--> statement-breakpoint
CREATE INDEX "shared_photos_with_preview" ON "shared_photos" USING btree ("share_id") WHERE "shared_photos"."preview_id" is not null;--> statement-breakpoint
CREATE INDEX "reviewers_by_version" ON "reviewers" USING btree ("share_id","version");--> statement-breakpoint
CREATE INDEX "votes_by_version" ON "votes" USING btree ("share_id","version");--> statement-breakpoint
CREATE INDEX "votes_by_reviewer" ON "votes" USING btree ("reviewer_id","version");