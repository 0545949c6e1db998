CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"display_name" text,
	"locale" text,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "badge_images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"badge_id" uuid NOT NULL,
	"base64" text NOT NULL,
	CONSTRAINT "badge_images_badgeId_unique" UNIQUE("badge_id")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"rule_type" text NOT NULL,
	"threshold" integer NOT NULL,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "earned_badges" (
	"membership_id" uuid NOT NULL,
	"badge_id" uuid NOT NULL,
	"earned_at" timestamp with time zone NOT NULL,
	CONSTRAINT "earned_badges_membership_id_badge_id_pk" PRIMARY KEY("membership_id","badge_id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"renamed" boolean DEFAULT false NOT NULL,
	"instructions" text,
	"video_key" uuid,
	"unit" text,
	"lower_is_better" boolean DEFAULT false NOT NULL,
	CONSTRAINT "movements_studioId_nameKey_unique" UNIQUE("studio_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"purpose" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid,
	"status" text DEFAULT 'ready' NOT NULL,
	"bytes" bigint DEFAULT 0 NOT NULL,
	"uploaded_at" timestamp with time zone,
	"unused_since" timestamp with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"lease_id" uuid,
	"lease_ends_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "adjustment_ids" (
	"membership_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "adjustment_ids_membership_id_id_pk" PRIMARY KEY("membership_id","id")
);
--> statement-breakpoint
CREATE TABLE "path_parts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"path_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "path_revisions" (
	"path_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"studio_id" uuid NOT NULL,
	"title" text NOT NULL,
	"published" boolean NOT NULL,
	"stages" jsonb NOT NULL,
	"replaced_in" integer,
	CONSTRAINT "path_revisions_path_id_revision_pk" PRIMARY KEY("path_id","revision")
);
--> statement-breakpoint
CREATE TABLE "paths" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"revision" integer NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "completion_ids" (
	"membership_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "completion_ids_membership_id_id_pk" PRIMARY KEY("membership_id","id")
);
--> statement-breakpoint
CREATE TABLE "exercise_logs" (
	"membership_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"movement_id" uuid NOT NULL,
	"value" double precision,
	"unit" text,
	"logged_at" timestamp with time zone NOT NULL,
	CONSTRAINT "exercise_logs_membership_id_run_id_exercise_id_pk" PRIMARY KEY("membership_id","run_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"membership_id" uuid NOT NULL,
	"id" integer NOT NULL,
	"studio_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"xp" integer NOT NULL,
	"stars" integer NOT NULL,
	"hearts" integer NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"label" text,
	CONSTRAINT "ledger_entries_membership_id_id_pk" PRIMARY KEY("membership_id","id")
);
--> statement-breakpoint
CREATE TABLE "path_progress" (
	"membership_id" uuid NOT NULL,
	"path_id" uuid NOT NULL,
	"stages" jsonb NOT NULL,
	CONSTRAINT "path_progress_membership_id_path_id_pk" PRIMARY KEY("membership_id","path_id")
);
--> statement-breakpoint
CREATE TABLE "repeat_days" (
	"membership_id" uuid NOT NULL,
	"day" date NOT NULL,
	"xp" integer NOT NULL,
	CONSTRAINT "repeat_days_membership_id_day_pk" PRIMARY KEY("membership_id","day")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"membership_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"path_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"stage_id" uuid NOT NULL,
	"exercise_ids" jsonb NOT NULL,
	"completed_exercise_ids" jsonb NOT NULL,
	"last_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "runs_membership_id_id_pk" PRIMARY KEY("membership_id","id")
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"streak" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participations" (
	"session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"studio_id" uuid NOT NULL,
	"joined_at" timestamp with time zone,
	"left_at" timestamp with time zone,
	"present_since" timestamp with time zone,
	"present_ms" integer DEFAULT 0 NOT NULL,
	"mark" boolean,
	"holds_place" boolean DEFAULT false NOT NULL,
	"credited_at" timestamp with time zone,
	"granted" jsonb,
	"taken_back" jsonb,
	CONSTRAINT "participations_session_id_membership_id_pk" PRIMARY KEY("session_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"trainer_id" uuid,
	"title" text NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer,
	"plan" jsonb NOT NULL,
	"origin_id" uuid NOT NULL,
	"weekdays" integer[] NOT NULL,
	"local_time" text NOT NULL,
	"first_date" date NOT NULL,
	"last_date" date,
	"time_zone" text NOT NULL,
	"placed_through" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"trainer_id" uuid,
	"title" text NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer,
	"plan" jsonb NOT NULL,
	"series_id" uuid,
	"series_day" date,
	"closure_id" uuid,
	"starts_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"spontaneous" boolean DEFAULT false NOT NULL,
	"started_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"roll_called" boolean DEFAULT false NOT NULL,
	"exercise" jsonb,
	"timer_running_since" timestamp with time zone,
	"timer_banked_ms" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_seriesId_seriesDay_unique" UNIQUE("series_id","series_day")
);
--> statement-breakpoint
CREATE TABLE "unseen_class_rewards" (
	"session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"payout" jsonb NOT NULL,
	CONSTRAINT "unseen_class_rewards_membership_id_session_id_pk" PRIMARY KEY("membership_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "wall_links" (
	"studio_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wall_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"membership_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"studio_id" uuid NOT NULL,
	"shop_item_id" uuid,
	"kind" text,
	"title" text,
	"target_stage_id" uuid,
	"currency" text NOT NULL,
	"price" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchases_membership_id_id_pk" PRIMARY KEY("membership_id","id")
);
--> statement-breakpoint
CREATE TABLE "shop_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"studio_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"price_stars" integer NOT NULL,
	"price_hearts" integer NOT NULL,
	"active" boolean NOT NULL,
	"title" text,
	"description" text,
	"stock" integer
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"studio_id" uuid NOT NULL,
	"code" text NOT NULL,
	"membership_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	"closed_by" uuid,
	CONSTRAINT "vouchers_studio_id_code_pk" PRIMARY KEY("studio_id","code"),
	CONSTRAINT "vouchers_membershipId_purchaseId_unique" UNIQUE("membership_id","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "social_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"studio_id" uuid NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"joined_rules_version" integer NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"seen_rules_version" integer DEFAULT -1 NOT NULL,
	"xp" bigint DEFAULT 0 NOT NULL,
	"stars" bigint DEFAULT 0 NOT NULL,
	"hearts" integer DEFAULT 0 NOT NULL,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"streak_freezes" integer DEFAULT 0 NOT NULL,
	"best_streak" integer DEFAULT 0 NOT NULL,
	"last_active_day" date,
	"stages_completed" integer DEFAULT 0 NOT NULL,
	"sessions_credited" integer DEFAULT 0 NOT NULL,
	"xp_reached_at" timestamp with time zone,
	"week_start" date,
	"week_xp" bigint DEFAULT 0 NOT NULL,
	"week_reached_at" timestamp with time zone,
	CONSTRAINT "memberships_userId_studioId_unique" UNIQUE("user_id","studio_id")
);
--> statement-breakpoint
CREATE TABLE "studios" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"default_locale" text NOT NULL,
	"time_zone" text NOT NULL,
	"reward_config" jsonb NOT NULL,
	"rules_version" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "studios_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "setting_changes" (
	"studio_id" uuid NOT NULL,
	"id" integer NOT NULL,
	"setting" text NOT NULL,
	"before" integer,
	"after" integer,
	"changed_by" uuid,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "setting_changes_studio_id_id_pk" PRIMARY KEY("studio_id","id")
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badge_images" ADD CONSTRAINT "badge_images_badge_id_badges_id_fk" FOREIGN KEY ("badge_id") REFERENCES "public"."badges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earned_badges" ADD CONSTRAINT "earned_badges_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earned_badges" ADD CONSTRAINT "earned_badges_badge_id_badges_id_fk" FOREIGN KEY ("badge_id") REFERENCES "public"."badges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_video_key_videos_key_fk" FOREIGN KEY ("video_key") REFERENCES "public"."videos"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustment_ids" ADD CONSTRAINT "adjustment_ids_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_parts" ADD CONSTRAINT "path_parts_path_id_paths_id_fk" FOREIGN KEY ("path_id") REFERENCES "public"."paths"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_revisions" ADD CONSTRAINT "path_revisions_path_id_paths_id_fk" FOREIGN KEY ("path_id") REFERENCES "public"."paths"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paths" ADD CONSTRAINT "paths_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completion_ids" ADD CONSTRAINT "completion_ids_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_logs" ADD CONSTRAINT "exercise_logs_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "path_progress" ADD CONSTRAINT "path_progress_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_days" ADD CONSTRAINT "repeat_days_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_trainer_id_memberships_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_trainer_id_memberships_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_closure_id_closures_id_fk" FOREIGN KEY ("closure_id") REFERENCES "public"."closures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unseen_class_rewards" ADD CONSTRAINT "unseen_class_rewards_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unseen_class_rewards" ADD CONSTRAINT "unseen_class_rewards_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wall_links" ADD CONSTRAINT "wall_links_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_items" ADD CONSTRAINT "shop_items_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_closed_by_memberships_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_purchase_fk" FOREIGN KEY ("membership_id","purchase_id") REFERENCES "public"."purchases"("membership_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "studios" ADD CONSTRAINT "studios_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setting_changes" ADD CONSTRAINT "setting_changes_studio_id_studios_id_fk" FOREIGN KEY ("studio_id") REFERENCES "public"."studios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setting_changes" ADD CONSTRAINT "setting_changes_changed_by_memberships_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_key_hash_expires_at_index" ON "attempts" USING btree ("key_hash","expires_at");--> statement-breakpoint
CREATE INDEX "attempts_expires_at_index" ON "attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_last_used_at_index" ON "tokens" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "badges_studio_id_index" ON "badges" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "videos_studio_id_index" ON "videos" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "videos_status_index" ON "videos" USING btree ("status");--> statement-breakpoint
CREATE INDEX "path_revisions_studio_id_replaced_in_index" ON "path_revisions" USING btree ("studio_id","replaced_in");--> statement-breakpoint
CREATE INDEX "paths_studio_id_index" ON "paths" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "exercise_logs_value_index" ON "exercise_logs" USING btree ("membership_id","movement_id","unit","value","logged_at") WHERE value is not null;--> statement-breakpoint
CREATE INDEX "exercise_logs_latest_index" ON "exercise_logs" USING btree ("membership_id","movement_id","unit","logged_at") WHERE value is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_currency_index" ON "ledger_entries" USING btree ("studio_id","at") WHERE stars <> 0 or hearts <> 0;--> statement-breakpoint
CREATE INDEX "path_progress_path_id_index" ON "path_progress" USING btree ("path_id");--> statement-breakpoint
CREATE INDEX "runs_membership_id_completed_at_index" ON "runs" USING btree ("membership_id","completed_at");--> statement-breakpoint
CREATE INDEX "closures_studio_id_last_date_index" ON "closures" USING btree ("studio_id","last_date");--> statement-breakpoint
CREATE INDEX "participations_membership_id_index" ON "participations" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "participations_studio_id_credited_at_index" ON "participations" USING btree ("studio_id","credited_at");--> statement-breakpoint
CREATE INDEX "participations_present_index" ON "participations" USING btree ("membership_id") WHERE "participations"."present_since" is not null;--> statement-breakpoint
CREATE INDEX "series_studio_id_index" ON "series" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "series_trainer_id_index" ON "series" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "sessions_studio_id_starts_at_index" ON "sessions" USING btree ("studio_id","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_status_starts_at_index" ON "sessions" USING btree ("status","starts_at");--> statement-breakpoint
CREATE INDEX "sessions_trainer_id_starts_at_index" ON "sessions" USING btree ("trainer_id","starts_at");--> statement-breakpoint
CREATE INDEX "purchases_studio_id_created_at_index" ON "purchases" USING btree ("studio_id","created_at");--> statement-breakpoint
CREATE INDEX "shop_items_studio_id_index" ON "shop_items" USING btree ("studio_id");--> statement-breakpoint
CREATE INDEX "vouchers_studio_id_created_at_code_index" ON "vouchers" USING btree ("studio_id","created_at","code");--> statement-breakpoint
CREATE INDEX "vouchers_closed_by_index" ON "vouchers" USING btree ("closed_by");--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_studio_id_index" ON "memberships" USING btree ("studio_id");