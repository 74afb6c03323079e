CREATE TYPE "public"."ai_photo_status" AS ENUM('missing', 'queued', 'measured', 'failed');--> statement-breakpoint
CREATE TYPE "public"."ai_run_status" AS ENUM('running', 'completed', 'cancelled');--> statement-breakpoint
CREATE TABLE "ai_quota_usage" (
	"holder_id" uuid NOT NULL,
	"quota_day" date NOT NULL,
	"photo_count" integer NOT NULL,
	CONSTRAINT "ai_quota_usage_holder_id_quota_day_pk" PRIMARY KEY("holder_id","quota_day")
);
--> statement-breakpoint
CREATE TABLE "ai_run_photos" (
	"run_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"capture_offset_ms" bigint,
	"status" "ai_photo_status" NOT NULL,
	"preview_id" uuid,
	"share_id" uuid,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp with time zone,
	"measurements" jsonb,
	CONSTRAINT "ai_run_photos_run_id_photo_id_pk" PRIMARY KEY("run_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "ai_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"holder_id" uuid NOT NULL,
	"status" "ai_run_status" DEFAULT 'running' NOT NULL,
	"quota_day" date NOT NULL,
	"last_activity_at" timestamp with time zone NOT NULL,
	"last_leased_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ai_quota_usage" ADD CONSTRAINT "ai_quota_usage_holder_id_pro_holders_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."pro_holders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_run_photos" ADD CONSTRAINT "ai_run_photos_run_id_ai_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."ai_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_runs" ADD CONSTRAINT "ai_runs_holder_id_pro_holders_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."pro_holders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_run_photos_queued" ON "ai_run_photos" USING btree ("run_id","sort_index") WHERE "ai_run_photos"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "ai_runs_by_holder" ON "ai_runs" USING btree ("holder_id","last_leased_at");--> statement-breakpoint
CREATE INDEX "ai_runs_by_status" ON "ai_runs" USING btree ("status","last_activity_at");