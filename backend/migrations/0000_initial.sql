CREATE SEQUENCE "public"."nr_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "ca_base" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"data_date" date NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	"size" integer NOT NULL,
	"provisional" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ca_records" (
	"number" integer PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"valid_until" date,
	"equipment" text NOT NULL,
	"manufacturer" text NOT NULL,
	"approved_for" text NOT NULL,
	"restriction" text NOT NULL,
	"reference" text NOT NULL,
	"description" text NOT NULL,
	"remarks" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklists" (
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"nr_id" text NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "checklists_id_version_pk" PRIMARY KEY("id","version")
);
--> statement-breakpoint
CREATE TABLE "editors" (
	"login" text PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"login" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"login" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_talks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"topic" text NOT NULL,
	"minutes" integer NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "daily_talks_date_unique" UNIQUE("date")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "holidays_date_unique" UNIQUE("date")
);
--> statement-breakpoint
CREATE TABLE "indicators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"group" text NOT NULL,
	"label" text NOT NULL,
	"value" double precision NOT NULL,
	"unit" text NOT NULL,
	"period" text NOT NULL,
	"source" text NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"url" text NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vacancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"role" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"summary" text NOT NULL,
	"apply_url" text NOT NULL,
	"posted_at" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loaded_content" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "loaded_content_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
CREATE TABLE "nr_texts" (
	"nr_id" text NOT NULL,
	"stage" text NOT NULL,
	"title" text NOT NULL,
	"official_title" text,
	"portaria" text NOT NULL,
	"published_on" date NOT NULL,
	"effective_on" date,
	"pdf_url" text,
	"source_markup" text NOT NULL,
	"corrections" jsonb NOT NULL,
	"body_markup" text NOT NULL,
	"body_hash" text NOT NULL,
	"summary" text,
	CONSTRAINT "nr_texts_nr_id_stage_pk" PRIMARY KEY("nr_id","stage")
);
--> statement-breakpoint
CREATE TABLE "nr_uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"official_title" text NOT NULL,
	"draft" jsonb NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nrs" (
	"id" text PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"version" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" date NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"page_url" text NOT NULL,
	"catalogue_pdf" jsonb,
	"catalogue_date" date,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"changed_at" timestamp with time zone,
	"replaced_sources" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "nrs_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "event_counts" (
	"date" date NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "event_counts_date_name_pk" PRIMARY KEY("date","name")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"authors" text NOT NULL,
	"year" integer,
	"summary" text NOT NULL,
	"pdf_url" text NOT NULL,
	"cover_url" text
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"paid" boolean NOT NULL,
	"lessons" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"board" text NOT NULL,
	"exam" text NOT NULL,
	"year" integer NOT NULL,
	"topic" text NOT NULL,
	"stem" text NOT NULL,
	"options" jsonb NOT NULL,
	"correct_index" integer NOT NULL,
	"explanation" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"term" text NOT NULL,
	"definition" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "poll_options" (
	"poll_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" integer NOT NULL,
	"theme_id" uuid NOT NULL,
	"theme" text NOT NULL,
	"description" text NOT NULL,
	"votes" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "poll_options_poll_id_id_pk" PRIMARY KEY("poll_id","id")
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"week_start" date NOT NULL,
	"talk_month" text NOT NULL,
	"settled" boolean DEFAULT false NOT NULL,
	"winner_option_id" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "polls_weekStart_unique" UNIQUE("week_start")
);
--> statement-breakpoint
CREATE TABLE "talks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"month" text NOT NULL,
	"theme" text NOT NULL,
	"decided_by" text NOT NULL,
	"contenders" jsonb NOT NULL,
	"speaker" text NOT NULL,
	"credentials" text NOT NULL,
	"starts_at" timestamp with time zone,
	"duration_minutes" integer NOT NULL,
	"stream_url" text,
	"recording_url" text,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "talks_month_unique" UNIQUE("month")
);
--> statement-breakpoint
CREATE TABLE "themes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	CONSTRAINT "themes_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"poll_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	CONSTRAINT "votes_poll_id_installation_id_pk" PRIMARY KEY("poll_id","installation_id")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_login_editors_login_fk" FOREIGN KEY ("login") REFERENCES "public"."editors"("login") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nr_texts" ADD CONSTRAINT "nr_texts_nr_id_nrs_id_fk" FOREIGN KEY ("nr_id") REFERENCES "public"."nrs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_options" ADD CONSTRAINT "poll_options_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_options" ADD CONSTRAINT "poll_options_theme_id_themes_id_fk" FOREIGN KEY ("theme_id") REFERENCES "public"."themes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_option" FOREIGN KEY ("poll_id","option_id") REFERENCES "public"."poll_options"("poll_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "news_order" ON "news" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "vacancies_order" ON "vacancies" USING btree ("posted_at","id");