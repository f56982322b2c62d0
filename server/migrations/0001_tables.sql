CREATE TYPE "public"."trust_tier" AS ENUM('new', 'verified', 'trusted', 'top');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."meetup_purpose" AS ENUM('pickup', 'return', 'viewing');--> statement-breakpoint
CREATE TYPE "public"."meetup_status" AS ENUM('proposed', 'agreed', 'replaced', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'photo', 'listing', 'offer', 'meetup', 'notice');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('pending', 'accepted', 'declined', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."street_source" AS ENUM('street_table', 'address_file');--> statement-breakpoint
CREATE TYPE "public"."housing_kind" AS ENUM('sublet', 'lease_takeover', 'roommate');--> statement-breakpoint
CREATE TYPE "public"."housing_status" AS ENUM('active', 'taken', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."listing_category" AS ENUM('textbooks', 'furniture', 'electronics', 'kitchen', 'clothing', 'bikes', 'sports', 'music', 'games', 'tools', 'supplies', 'other');--> statement-breakpoint
CREATE TYPE "public"."listing_condition" AS ENUM('new', 'like_new', 'good', 'fair');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('draft', 'active', 'reserved', 'sold', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."listing_type" AS ENUM('sale', 'rental');--> statement-breakpoint
CREATE TYPE "public"."moderation_action_type" AS ENUM('hide', 'unhide', 'suspend', 'reinstate', 'dismiss_reports', 'refund_order', 'split_order', 'dismiss_dispute');--> statement-breakpoint
CREATE TYPE "public"."moderation_target_type" AS ENUM('user', 'listing', 'housing', 'request', 'message', 'order');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('scam', 'prohibited_item', 'harassment', 'unsafe', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('user', 'listing', 'housing', 'request', 'message');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('message', 'offer', 'order', 'reminder', 'alert', 'account');--> statement-breakpoint
CREATE TYPE "public"."dispute_outcome" AS ENUM('withdrawn', 'dismissed', 'returned', 'accepted', 'split', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."dispute_reason" AS ENUM('not_as_described', 'not_received', 'no_show', 'not_returned', 'other', 'damage', 'overdue', 'suspension');--> statement-breakpoint
CREATE TYPE "public"."order_actor" AS ENUM('buyer', 'seller', 'moderator', 'timer', 'system');--> statement-breakpoint
CREATE TYPE "public"."order_role" AS ENUM('buyer', 'seller');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending_payment', 'paid', 'picked_up', 'returned', 'completed', 'cancelled', 'disputed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."transfer_kind" AS ENUM('refund', 'payout');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('open', 'closed', 'hidden', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."listing_event_kind" AS ENUM('published', 'price_dropped', 'released');--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campus_id" uuid NOT NULL,
	"identity_hash" text,
	"email" text,
	"display_name" text NOT NULL,
	"photo" jsonb,
	"programme" text,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"trust_tier" "trust_tier" DEFAULT 'new' NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"completed_trades" integer DEFAULT 0 NOT NULL,
	"upheld_report_count" integer DEFAULT 0 NOT NULL,
	"payout_account_id" text,
	"payouts_enabled" boolean DEFAULT false NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"rules_accepted_at" timestamp (3) with time zone,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_identity_hash_unique" UNIQUE("identity_hash"),
	CONSTRAINT "users_unsubscribe_token_unique" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "campuses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"email_domains" text[] NOT NULL,
	"sso_provider" jsonb,
	"center_lat" double precision NOT NULL,
	"center_lng" double precision NOT NULL,
	"radius_km" double precision NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"meet_spots" jsonb NOT NULL,
	"active" boolean DEFAULT false NOT NULL,
	CONSTRAINT "campuses_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "meetups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"order_id" uuid,
	"proposer_id" uuid NOT NULL,
	"purpose" "meetup_purpose" NOT NULL,
	"status" "meetup_status" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"spot" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reminder_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"local_id" uuid,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"photo" jsonb,
	"listing_id" uuid,
	"offer_id" uuid,
	"meetup_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"countered_cents" integer,
	"status" "offer_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"email_due_at" timestamp (3) with time zone,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid,
	"housing_id" uuid,
	"request_id" uuid,
	"owner_id" uuid NOT NULL,
	"inquirer_id" uuid NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_one_post" CHECK (num_nonnulls(listing_id, housing_id, request_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "address_points" (
	"campus_id" uuid NOT NULL,
	"street_key" text NOT NULL,
	"number" integer NOT NULL,
	"suffix" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "address_points_pk" PRIMARY KEY("campus_id","street_key","number","suffix","lat","lng")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"campus_id" uuid NOT NULL,
	"key" text NOT NULL,
	"source" "street_source" NOT NULL,
	"name" text NOT NULL,
	"points" jsonb NOT NULL,
	CONSTRAINT "streets_campus_id_key_source_pk" PRIMARY KEY("campus_id","key","source")
);
--> statement-breakpoint
CREATE TABLE "housing_listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"campus_id" uuid NOT NULL,
	"kind" "housing_kind" NOT NULL,
	"status" "housing_status" NOT NULL,
	"address" text NOT NULL,
	"place_id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_approximate" boolean DEFAULT true NOT NULL,
	"rent_cents" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"bedrooms" integer NOT NULL,
	"furnished" boolean NOT NULL,
	"description" text NOT NULL,
	"photos" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expiry_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocked_dates" (
	"listing_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "blocked_dates_listing_id_date_pk" PRIMARY KEY("listing_id","date")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"campus_id" uuid NOT NULL,
	"type" "listing_type" NOT NULL,
	"status" "listing_status" NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"category" "listing_category",
	"condition" "listing_condition",
	"course_code" text,
	"isbn" text,
	"unit_price_cents" integer,
	"deposit_cents" integer,
	"min_days" integer,
	"max_days" integer,
	"photos" jsonb NOT NULL,
	"meet_lat" double precision,
	"meet_lng" double precision,
	"meet_label" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photo_attachments" (
	"record_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"viewer_ids" uuid[] NOT NULL,
	"is_visible_to_moderators" boolean NOT NULL,
	CONSTRAINT "photo_attachments_record_id_photo_id_pk" PRIMARY KEY("record_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"campus_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"is_private" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cleanup_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campus_id" uuid NOT NULL,
	"moderator_id" uuid NOT NULL,
	"type" "moderation_action_type" NOT NULL,
	"target_type" "moderation_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_title" text,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"previous_status" text,
	"refund_cents" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campus_id" uuid NOT NULL,
	"reporter_id" uuid,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"received_messages" text[] DEFAULT '{}' NOT NULL,
	"status" "report_status" NOT NULL,
	"action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"push" boolean DEFAULT true NOT NULL,
	"email" boolean DEFAULT true NOT NULL,
	CONSTRAINT "notification_settings_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb,
	"collapse_key" text,
	"is_read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"reason" "dispute_reason" NOT NULL,
	"opened_by" "order_role",
	"previous_status" "order_status" NOT NULL,
	"previous_deadline_at" timestamp (3) with time zone NOT NULL,
	"claim_cents" integer,
	"statements" jsonb NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"outcome" "dispute_outcome",
	"decision_note" text
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor" "order_actor" NOT NULL,
	"from_status" "order_status" NOT NULL,
	"to_status" "order_status" NOT NULL,
	"condition_photos" jsonb,
	"receipt" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 100001 CACHE 1),
	"campus_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"kind" "listing_type" NOT NULL,
	"status" "order_status" NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"photos" jsonb NOT NULL,
	"meet_spot" jsonb NOT NULL,
	"start_date" date,
	"end_date" date,
	"item_cents" integer NOT NULL,
	"deposit_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"payment_intent_id" text,
	"is_payment_processing" boolean DEFAULT false NOT NULL,
	"payment_check_at" timestamp (3) with time zone,
	"decline_message" text,
	"card" jsonb,
	"pickup_code" text,
	"failed_pickup_attempts" integer DEFAULT 0 NOT NULL,
	"deadline_at" timestamp (3) with time zone,
	"reminder_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"picked_up_at" timestamp (3) with time zone,
	"return_claimed_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "orders_total" CHECK (total_cents = item_cents + deposit_cents + fee_cents)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"charged_cents" integer NOT NULL,
	"held_cents" integer NOT NULL,
	"refunded_cents" integer NOT NULL,
	"seller_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"debt_repaid_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_balanced" CHECK (charged_cents = held_cents + refunded_cents + seller_cents + fee_cents),
	CONSTRAINT "ledger_entries_irreversible" CHECK (charged_cents >= 0 and refunded_cents >= 0)
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" "transfer_kind" NOT NULL,
	"cents" integer NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"processor_transfer_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "transfers_positive" CHECK (cents > 0)
);
--> statement-breakpoint
CREATE TABLE "job_worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "request_matches" (
	"request_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	CONSTRAINT "request_matches_request_id_listing_id_pk" PRIMARY KEY("request_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"campus_id" uuid NOT NULL,
	"status" "request_status" NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"max_budget_cents" integer,
	"wanted_by" date,
	"match_query" "tsquery",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"author_id" uuid,
	"subject_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"publish_due_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_stars_range" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "known_words" (
	"campus_id" uuid NOT NULL,
	"word" text NOT NULL,
	CONSTRAINT "known_words_campus_id_word_pk" PRIMARY KEY("campus_id","word")
);
--> statement-breakpoint
CREATE TABLE "listing_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "listing_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"listing_id" uuid NOT NULL,
	"kind" "listing_event_kind" NOT NULL,
	"previous_price_cents" integer
);
--> statement-breakpoint
CREATE TABLE "pending_alert_emails" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"kind" "listing_event_kind" NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_alert_emails_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"criteria" jsonb NOT NULL,
	"text_query" text,
	"has_alert" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"viewed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"pending_identity_id" uuid,
	"identity_hash" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campus_id" uuid NOT NULL,
	"identity_hash" text NOT NULL,
	"email" text,
	"is_email_verified" boolean NOT NULL,
	"suggested_name" text NOT NULL,
	"code_challenge" text NOT NULL,
	"return_code_hash" text,
	"ticket_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_identities_return_code_hash_unique" UNIQUE("return_code_hash"),
	CONSTRAINT "pending_identities_ticket_hash_unique" UNIQUE("ticket_hash")
);
--> statement-breakpoint
CREATE TABLE "saml_cache_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campus_id" uuid NOT NULL,
	"return_url" text NOT NULL,
	"code_challenge" text NOT NULL,
	"request_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_meetup_id_meetups_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."meetups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_other_user_id_users_id_fk" FOREIGN KEY ("other_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_housing_id_housing_listings_id_fk" FOREIGN KEY ("housing_id") REFERENCES "public"."housing_listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_inquirer_id_users_id_fk" FOREIGN KEY ("inquirer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "address_points" ADD CONSTRAINT "address_points_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streets" ADD CONSTRAINT "streets_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "housing_listings" ADD CONSTRAINT "housing_listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "housing_listings" ADD CONSTRAINT "housing_listings_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_dates" ADD CONSTRAINT "blocked_dates_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_attachments" ADD CONSTRAINT "photo_attachments_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_action_id_moderation_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."moderation_actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_matches" ADD CONSTRAINT "request_matches_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_matches" ADD CONSTRAINT "request_matches_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_words" ADD CONSTRAINT "known_words_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_events" ADD CONSTRAINT "listing_events_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_alert_emails" ADD CONSTRAINT "pending_alert_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_alert_emails" ADD CONSTRAINT "pending_alert_emails_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_pending_identity_id_pending_identities_id_fk" FOREIGN KEY ("pending_identity_id") REFERENCES "public"."pending_identities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_identities" ADD CONSTRAINT "pending_identities_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_attempts" ADD CONSTRAINT "sign_in_attempts_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "meetups_thread_id_status_index" ON "meetups" USING btree ("thread_id","status");--> statement-breakpoint
CREATE INDEX "meetups_reminder_due_at_index" ON "meetups" USING btree ("reminder_due_at") WHERE reminder_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sequence_index" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_thread_id_local_id_index" ON "messages" USING btree ("sender_id","thread_id","local_id");--> statement-breakpoint
CREATE INDEX "messages_listing_id_thread_id_index" ON "messages" USING btree ("listing_id","thread_id") WHERE listing_id is not null;--> statement-breakpoint
CREATE INDEX "offers_thread_id_status_index" ON "offers" USING btree ("thread_id","status");--> statement-breakpoint
CREATE INDEX "thread_members_user_id_last_message_at_thread_id_index" ON "thread_members" USING btree ("user_id","last_message_at","thread_id");--> statement-breakpoint
CREATE INDEX "thread_members_email_due_at_index" ON "thread_members" USING btree ("email_due_at") WHERE email_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "threads_listing_id_inquirer_id_index" ON "threads" USING btree ("listing_id","inquirer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_housing_id_inquirer_id_index" ON "threads" USING btree ("housing_id","inquirer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "threads_request_id_inquirer_id_index" ON "threads" USING btree ("request_id","inquirer_id");--> statement-breakpoint
CREATE INDEX "housing_listings_owner_id_index" ON "housing_listings" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "housing_listings_campus_id_status_created_at_id_index" ON "housing_listings" USING btree ("campus_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "housing_listings_expiry_due_at_index" ON "housing_listings" USING btree ("expiry_due_at");--> statement-breakpoint
CREATE INDEX "listings_owner_id_status_created_at_index" ON "listings" USING btree ("owner_id","status","created_at");--> statement-breakpoint
CREATE INDEX "photo_attachments_photo_id_index" ON "photo_attachments" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_cleanup_due_at_index" ON "photos" USING btree ("cleanup_due_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_campus_id_created_at_id_index" ON "moderation_actions" USING btree ("campus_id","created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_subject_id_created_at_index" ON "moderation_actions" USING btree ("subject_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_campus_id_index" ON "reports" USING btree ("campus_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_action_id_index" ON "reports" USING btree ("action_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_author_id_index" ON "notifications" USING btree ("author_id") WHERE author_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_collapse_key_index" ON "notifications" USING btree ("user_id","collapse_key");--> statement-breakpoint
CREATE INDEX "disputes_order_id_opened_at_index" ON "disputes" USING btree ("order_id","opened_at");--> statement-breakpoint
CREATE UNIQUE INDEX "disputes_open_index" ON "disputes" USING btree ("order_id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "order_events_order_id_sequence_index" ON "order_events" USING btree ("order_id","sequence");--> statement-breakpoint
CREATE INDEX "orders_listing_id_index" ON "orders" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_created_at_index" ON "orders" USING btree ("buyer_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_seller_id_created_at_index" ON "orders" USING btree ("seller_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_holds_index" ON "orders" USING btree ("buyer_id") WHERE status = 'pending_payment';--> statement-breakpoint
CREATE INDEX "orders_deadline_at_index" ON "orders" USING btree ("deadline_at") WHERE status <> 'completed';--> statement-breakpoint
CREATE INDEX "orders_reminder_at_index" ON "orders" USING btree ("reminder_at") WHERE reminder_at is not null;--> statement-breakpoint
CREATE INDEX "orders_payment_check_at_index" ON "orders" USING btree ("payment_check_at") WHERE payment_check_at is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_order_id_index" ON "ledger_entries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "transfers_order_id_index" ON "transfers" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "transfers_recipient_id_index" ON "transfers" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "transfers_next_attempt_at_index" ON "transfers" USING btree ("next_attempt_at") WHERE completed_at is null;--> statement-breakpoint
CREATE INDEX "requests_owner_id_index" ON "requests" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "requests_campus_id_status_created_at_id_index" ON "requests" USING btree ("campus_id","status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_order_id_subject_id_index" ON "reviews" USING btree ("order_id","subject_id");--> statement-breakpoint
CREATE INDEX "reviews_subject_id_created_at_id_index" ON "reviews" USING btree ("subject_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_author_id_index" ON "reviews" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reviews_publish_due_at_index" ON "reviews" USING btree ("publish_due_at") WHERE "reviews"."published_at" is null;--> statement-breakpoint
CREATE INDEX "favourites_listing_id_index" ON "favourites" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "known_words_start_index" ON "known_words" USING btree ("campus_id",left("word", 2));--> statement-breakpoint
CREATE INDEX "known_words_end_index" ON "known_words" USING btree ("campus_id",right("word", 2));--> statement-breakpoint
CREATE INDEX "pending_alert_emails_due_at_index" ON "pending_alert_emails" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_searches_user_id_criteria_index" ON "saved_searches" USING btree ("user_id","criteria");--> statement-breakpoint
CREATE INDEX "email_codes_pending_identity_id_index" ON "email_codes" USING btree ("pending_identity_id");--> statement-breakpoint
CREATE INDEX "email_codes_identity_hash_index" ON "email_codes" USING btree ("identity_hash");--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "email_codes_created_at_index" ON "email_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "pending_identities_expires_at_index" ON "pending_identities" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "saml_cache_entries_expires_at_index" ON "saml_cache_entries" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expires_at_index" ON "sign_in_attempts" USING btree ("expires_at");