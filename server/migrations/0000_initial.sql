CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"wound_up_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"staff_id" uuid NOT NULL,
	"role" text NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"subject" text
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed_order" "bytea" NOT NULL,
	"price_pence" integer NOT NULL,
	"payment_ref" text NOT NULL,
	"next_dispatch" date NOT NULL,
	"anchor_day" integer NOT NULL,
	"paused_until" date,
	"dispatch_before_pause" date,
	"declines" integer DEFAULT 0 NOT NULL,
	"decline_reason" text,
	"next_retry" date,
	"reminded_for" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subscription_id" uuid,
	"kit_id" text,
	"status" text NOT NULL,
	"amount_pence" integer NOT NULL,
	"payment_ref" text,
	"sealed_order" "bytea" NOT NULL,
	"dispatch_date" date,
	"reason" text,
	"attempted_at" timestamp (3) with time zone NOT NULL,
	"refund_requested_at" timestamp (3) with time zone,
	CONSTRAINT "payments_kitId_unique" UNIQUE("kit_id"),
	CONSTRAINT "payments_paymentRef_unique" UNIQUE("payment_ref")
);
--> statement-breakpoint
CREATE TABLE "clinic_bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kit_id" text NOT NULL,
	"clinic_id" uuid NOT NULL,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"code" text NOT NULL,
	"booked_at" timestamp (3) with time zone NOT NULL,
	"follow_up_at" timestamp (3) with time zone,
	CONSTRAINT "clinic_bookings_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" jsonb NOT NULL,
	"slot_minutes" integer NOT NULL,
	"capacity" integer NOT NULL,
	"hours" jsonb NOT NULL,
	"closed_dates" jsonb NOT NULL,
	"is_open" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"status" text NOT NULL,
	"draft" json NOT NULL,
	"publication" json,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_content" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_items" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keys_in_use" (
	"id" integer PRIMARY KEY NOT NULL,
	"proof" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"subscription_id" uuid NOT NULL,
	"status" text NOT NULL,
	"collection" text NOT NULL,
	"price_pence" integer NOT NULL,
	"sealed_marker_codes" "bytea" NOT NULL,
	"sealed_address" "bytea" NOT NULL,
	"sealed_answers" "bytea",
	"ordered_at" timestamp (3) with time zone NOT NULL,
	"dispatched_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"collected_at" timestamp (3) with time zone,
	"posted_at" timestamp (3) with time zone,
	"received_at" timestamp (3) with time zone,
	"validating_at" timestamp (3) with time zone,
	"rejected_at" timestamp (3) with time zone,
	"awaiting_gp_at" timestamp (3) with time zone,
	"released_at" timestamp (3) with time zone,
	"lost_at" timestamp (3) with time zone,
	"late_alert_at" timestamp (3) with time zone,
	"replaces_kit_id" text,
	"free_kit_number" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "kits_replacesKitId_unique" UNIQUE("replaces_kit_id")
);
--> statement-breakpoint
CREATE TABLE "lab_answers" (
	"kit_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_answers" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lab_codes" (
	"lab_id" uuid NOT NULL,
	"lab_code" text NOT NULL,
	"marker_code" text,
	CONSTRAINT "lab_codes_lab_id_lab_code_pk" PRIMARY KEY("lab_id","lab_code")
);
--> statement-breakpoint
CREATE TABLE "lab_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lab_id" uuid NOT NULL,
	"user_id" uuid,
	"kit_id" text,
	"resend_key" "bytea" NOT NULL,
	"status" text NOT NULL,
	"is_same_day" boolean NOT NULL,
	"needs_gp" boolean NOT NULL,
	"sealed_message" "bytea" NOT NULL,
	"sealed_summary" "bytea" NOT NULL,
	"sealed_dismissal" "bytea",
	"sealed_gp_note" "bytea",
	"received_at" timestamp (3) with time zone NOT NULL,
	"dismissed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"url" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"seconds" integer
);
--> statement-breakpoint
CREATE TABLE "media_chunks" (
	"url" text NOT NULL,
	"first_byte" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "media_chunks_url_first_byte_pk" PRIMARY KEY("url","first_byte")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"chosen" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"route" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"push_held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"sealed_device" "bytea" NOT NULL,
	CONSTRAINT "push_devices_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "staff_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"sent_to" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"key_hash" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "partners_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "plan_ticks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "plan_ticks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plans_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"source_result_set_id" uuid NOT NULL,
	"status" text NOT NULL,
	"sealed_details" "bytea" NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"reminded_on" date
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_details" "bytea" NOT NULL,
	"consent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "result_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kit_id" text NOT NULL,
	"status" text NOT NULL,
	"collection" text NOT NULL,
	"sampled_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone,
	"sealed_report" "bytea",
	CONSTRAINT "result_sets_kitId_unique" UNIQUE("kit_id")
);
--> statement-breakpoint
CREATE TABLE "released_guidance" (
	"result_set_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_guidance" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "releases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"result_set_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"staff_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sealed_report" "bytea" NOT NULL,
	CONSTRAINT "releases_resultSetId_revision_unique" UNIQUE("result_set_id","revision")
);
--> statement-breakpoint
CREATE TABLE "result_revisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"result_set_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"sealed_markers" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "result_revisions_resultSetId_revision_unique" UNIQUE("result_set_id","revision")
);
--> statement-breakpoint
CREATE TABLE "review_contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"result_set_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sealed_call" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"result_set_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"sealed_removed_actions" "bytea",
	"waiting_since" timestamp (3) with time zone,
	"urgency" smallint,
	"late_alert_at" timestamp (3) with time zone,
	"claimed_by" uuid,
	"claimed_at" timestamp (3) with time zone,
	"sealed_shown" "bytea"
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"audience" text NOT NULL,
	"email" text NOT NULL,
	"sealed_code_hash" "bytea" NOT NULL,
	"link_hash" "bytea" NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_linkHash_unique" UNIQUE("link_hash")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"sealed_authenticator_key" "bytea",
	"last_code_step" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sign_ins" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"ticket_hash" "bytea" NOT NULL,
	"sealed_key" "bytea" NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_sign_ins_ticketHash_unique" UNIQUE("ticket_hash")
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_bookings" ADD CONSTRAINT "clinic_bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_bookings" ADD CONSTRAINT "clinic_bookings_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_bookings" ADD CONSTRAINT "clinic_bookings_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_content" ADD CONSTRAINT "saved_content_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_replaces_kit_id_kits_id_fk" FOREIGN KEY ("replaces_kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_answers" ADD CONSTRAINT "lab_answers_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_answers" ADD CONSTRAINT "lab_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_codes" ADD CONSTRAINT "lab_codes_lab_id_partners_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_messages" ADD CONSTRAINT "lab_messages_lab_id_partners_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_messages" ADD CONSTRAINT "lab_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_messages" ADD CONSTRAINT "lab_messages_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_chunks" ADD CONSTRAINT "media_chunks_url_media_url_fk" FOREIGN KEY ("url") REFERENCES "public"."media"("url") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_ticks" ADD CONSTRAINT "plan_ticks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_source_result_set_id_result_sets_id_fk" FOREIGN KEY ("source_result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_sets" ADD CONSTRAINT "result_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_sets" ADD CONSTRAINT "result_sets_kit_id_kits_id_fk" FOREIGN KEY ("kit_id") REFERENCES "public"."kits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_guidance" ADD CONSTRAINT "released_guidance_result_set_id_result_sets_id_fk" FOREIGN KEY ("result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_guidance" ADD CONSTRAINT "released_guidance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_result_set_id_result_sets_id_fk" FOREIGN KEY ("result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_revisions" ADD CONSTRAINT "result_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_revisions" ADD CONSTRAINT "result_revisions_result_set_id_result_sets_id_fk" FOREIGN KEY ("result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_contacts" ADD CONSTRAINT "review_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_contacts" ADD CONSTRAINT "review_contacts_result_set_id_result_sets_id_fk" FOREIGN KEY ("result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_contacts" ADD CONSTRAINT "review_contacts_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_result_set_id_result_sets_id_fk" FOREIGN KEY ("result_set_id") REFERENCES "public"."result_sets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_claimed_by_staff_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sign_ins" ADD CONSTRAINT "staff_sign_ins_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_at_id_index" ON "audit_events" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_events_user_id_at_id_index" ON "audit_events" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_staff_id_at_id_index" ON "audit_events" USING btree ("staff_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_action_at_id_index" ON "audit_events" USING btree ("action","at","id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_one_live_index" ON "subscriptions" USING btree ("user_id") WHERE "subscriptions"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "subscriptions_status_next_dispatch_index" ON "subscriptions" USING btree ("status","next_dispatch");--> statement-breakpoint
CREATE INDEX "subscriptions_not_reminded_index" ON "subscriptions" USING btree ("next_dispatch") WHERE reminded_for is distinct from next_dispatch;--> statement-breakpoint
CREATE INDEX "subscriptions_paused_until_index" ON "subscriptions" USING btree ("paused_until") WHERE "subscriptions"."paused_until" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_next_retry_index" ON "subscriptions" USING btree ("next_retry") WHERE "subscriptions"."next_retry" is not null;--> statement-breakpoint
CREATE INDEX "payments_user_id_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_subscription_id_index" ON "payments" USING btree ("subscription_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_index" ON "payments" USING btree ("subscription_id") WHERE "payments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_refund_due_index" ON "payments" USING btree ("id") WHERE "payments"."status" = 'refund_due';--> statement-breakpoint
CREATE INDEX "clinic_bookings_user_id_index" ON "clinic_bookings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clinic_bookings_kit_id_index" ON "clinic_bookings" USING btree ("kit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_booking_a_kit" ON "clinic_bookings" USING btree ("kit_id") WHERE "clinic_bookings"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "clinic_bookings_clinic_id_slot_start_index" ON "clinic_bookings" USING btree ("clinic_id","slot_start") WHERE "clinic_bookings"."status" = 'booked';--> statement-breakpoint
CREATE INDEX "clinic_bookings_follow_up_at_index" ON "clinic_bookings" USING btree ("follow_up_at") WHERE "clinic_bookings"."status" = 'booked';--> statement-breakpoint
CREATE INDEX "kits_user_id_ordered_at_index" ON "kits" USING btree ("user_id","ordered_at");--> statement-breakpoint
CREATE INDEX "kits_subscription_id_index" ON "kits" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "kits_not_dispatched_index" ON "kits" USING btree (ordered_at,"id") WHERE status = 'ordered';--> statement-breakpoint
CREATE INDEX "kits_not_delivered_index" ON "kits" USING btree (dispatched_at,"id") WHERE status = 'dispatched' and lost_at is null;--> statement-breakpoint
CREATE INDEX "kits_not_received_index" ON "kits" USING btree (coalesce(posted_at, collected_at),"id") WHERE (status = 'posted' or (status = 'collected' and collection = 'clinic')) and lost_at is null;--> statement-breakpoint
CREATE INDEX "kits_not_released_index" ON "kits" USING btree (coalesce(received_at, validating_at),"id") WHERE status in ('received', 'validating', 'awaiting_gp');--> statement-breakpoint
CREATE INDEX "lab_answers_user_id_index" ON "lab_answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lab_messages_user_id_received_at_index" ON "lab_messages" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE INDEX "lab_messages_kit_id_received_at_index" ON "lab_messages" USING btree ("kit_id","received_at");--> statement-breakpoint
CREATE INDEX "lab_messages_resend_key_index" ON "lab_messages" USING btree ("resend_key");--> statement-breakpoint
CREATE INDEX "lab_messages_open_index" ON "lab_messages" USING btree ("is_same_day" DESC NULLS FIRST,"status","received_at") WHERE "lab_messages"."status" in ('held', 'waiting');--> statement-breakpoint
CREATE INDEX "lab_messages_dismissed_index" ON "lab_messages" USING btree ("dismissed_at") WHERE "lab_messages"."status" = 'dismissed';--> statement-breakpoint
CREATE INDEX "lab_messages_needs_gp_index" ON "lab_messages" USING btree ("received_at") WHERE "lab_messages"."needs_gp";--> statement-breakpoint
CREATE INDEX "notifications_user_id_position_index" ON "notifications" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "notifications_push_held_until_index" ON "notifications" USING btree ("push_held_until") WHERE "notifications"."push_held_until" is not null;--> statement-breakpoint
CREATE INDEX "push_devices_user_id_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "plans_user_id_position_index" ON "plans" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "plans_source_result_set_id_index" ON "plans" USING btree ("source_result_set_id");--> statement-breakpoint
CREATE INDEX "plans_remind_at_index" ON "plans" USING btree ("remind_at") WHERE "plans"."remind_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "plans_one_current" ON "plans" USING btree ("user_id") WHERE "plans"."status" <> 'ended';--> statement-breakpoint
CREATE INDEX "result_sets_user_id_sampled_at_index" ON "result_sets" USING btree ("user_id","sampled_at");--> statement-breakpoint
CREATE INDEX "released_guidance_user_id_index" ON "released_guidance" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "releases_user_id_index" ON "releases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "result_revisions_user_id_index" ON "result_revisions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "review_contacts_result_set_id_index" ON "review_contacts" USING btree ("result_set_id");--> statement-breakpoint
CREATE INDEX "review_contacts_user_id_index" ON "review_contacts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_user_id_index" ON "reviews" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_queue" ON "reviews" USING btree ("urgency" DESC NULLS FIRST,"waiting_since") WHERE "reviews"."waiting_since" is not null;--> statement-breakpoint
CREATE INDEX "reviews_not_yet_alerted" ON "reviews" USING btree ("waiting_since") WHERE "reviews"."waiting_since" is not null and "reviews"."late_alert_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_sessions_staff_id_index" ON "staff_sessions" USING btree ("staff_id");