CREATE TABLE "known_askers" (
	"asker" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "discarded_methods" (
	"method_ref" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_setups" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"method_id" uuid,
	"url" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "repayments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" integer NOT NULL,
	"state" text NOT NULL,
	"error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocked_phones" (
	"phone_hash" "bytea" PRIMARY KEY NOT NULL,
	"blocked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "asker" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "used_with" text;--> statement-breakpoint
ALTER TABLE "cities" ADD COLUMN "time_factor" double precision DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "cities" ADD COLUMN "time_zone" text DEFAULT 'Europe/Helsinki' NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_classes" ADD COLUMN "width_m" double precision DEFAULT 2.3 NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_classes" ADD COLUMN "length_m" double precision DEFAULT 7.5 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "accuracy_m" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "silent_s" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "first_driving_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "last_driving_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "photo_url" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "driver_fell_silent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "silent_s" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "driven_s" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivered_from_afar" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "problem_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "pickup_corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "dropoff_corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD COLUMN "fingerprint" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "method_label" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "capture_ref" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "held_for" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "payer_language" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "owed_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "debtor_hash" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "collected_with" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "settled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "paid_to" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "cash_holder_id" uuid;--> statement-breakpoint
ALTER TABLE "known_askers" ADD CONSTRAINT "known_askers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_setups" ADD CONSTRAINT "payment_setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repayments" ADD CONSTRAINT "repayments_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "known_askers_user_id_index" ON "known_askers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "known_askers_expires_at_index" ON "known_askers" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "repayments_by_payment" ON "repayments" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "repayments_by_time" ON "repayments" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "due_repayments" ON "repayments" USING btree ("due_at") WHERE "repayments"."due_at" is not null;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_collected_with_orders_id_fk" FOREIGN KEY ("collected_with") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_cash_holder_id_users_id_fk" FOREIGN KEY ("cash_holder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "orders_by_number" ON "orders" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "orders_by_request" ON "orders" USING btree ("requested_at");--> statement-breakpoint
CREATE INDEX "orders_by_end" ON "orders" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status");--> statement-breakpoint
CREATE INDEX "orders_for_the_operator" ON "orders" USING btree ("ended_at") WHERE ("orders"."problem" is not null or "orders"."delivered_from_afar");--> statement-breakpoint
CREATE INDEX "payments_by_settling" ON "payments" USING btree ("settled_at");--> statement-breakpoint
CREATE INDEX "payments_by_hold" ON "payments" USING btree ("hold_ref");--> statement-breakpoint
CREATE INDEX "payments_by_capture" ON "payments" USING btree ("capture_ref");--> statement-breakpoint
CREATE INDEX "payments_by_method" ON "payments" USING btree ("method_ref") WHERE "payments"."method_ref" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_collection" ON "payments" USING btree ("collected_with") WHERE "payments"."collected_with" is not null;--> statement-breakpoint
CREATE INDEX "open_debts" ON "payments" USING btree ("order_id") WHERE "payments"."owed_since" is not null and "payments"."settled_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_hold_for_a_request" ON "payments" USING btree ("held_for") WHERE "payments"."held_for" is not null;--> statement-breakpoint
UPDATE "payments" p SET
  "method_label" = (SELECT m."label" FROM "payment_methods" m WHERE m."id" = o."payment_method_id"),
  "owed_since" = CASE
    WHEN p."state" = 'failed' THEN o."ended_at"
    WHEN o."payment_type" = 'cash' AND (p."kind" = 'cancel_fee' OR p."state" = 'released') THEN o."ended_at"
  END,
  "settled_at" = CASE
    WHEN p."state" = 'captured' OR (p."state" = 'released' AND o."payment_type" = 'cash') THEN o."ended_at"
  END,
  "paid_to" = CASE
    WHEN p."state" <> 'captured' THEN NULL
    WHEN p."hold_ref" IS NOT NULL THEN 'processor'
    WHEN o."payment_type" = 'cash' AND p."kind" = 'fare' THEN 'driver'
    ELSE 'operator'
  END,
  "cash_holder_id" = CASE
    WHEN p."state" = 'captured' AND o."payment_type" = 'cash' AND p."kind" = 'fare' THEN o."driver_id"
  END
FROM "orders" o WHERE o."id" = p."order_id";
--> statement-breakpoint
UPDATE "vehicle_classes" SET "width_m" = 1.85, "length_m" = 4.5 WHERE "code" = 'small_van';
--> statement-breakpoint
UPDATE "vehicle_classes" SET "width_m" = 2.05, "length_m" = 5.9 WHERE "code" = 'van';
--> statement-breakpoint
UPDATE "cities" SET "time_zone" = 'Europe/Vilnius' WHERE ("centre"->>'lat')::float8 < 57;
--> statement-breakpoint
UPDATE "drivers" d SET "name" = u."name", "photo_url" = u."photo_url" FROM "users" u WHERE u."id" = d."user_id";
--> statement-breakpoint
UPDATE "photos" SET "kind" = 'portrait' WHERE "kind" = 'profile' AND "owner_id" IN (SELECT "user_id" FROM "drivers");
--> statement-breakpoint
-- While instances restart one at a time, a 0.1.0 one still records cash without these columns.
CREATE FUNCTION "date_cash_payment"() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  IF NEW."state" = 'captured' THEN
    NEW."settled_at" := now();
    NEW."paid_to" := 'driver';
    NEW."cash_holder_id" := (SELECT "driver_id" FROM "orders" WHERE "id" = NEW."order_id");
  ELSE
    NEW."owed_since" := now();
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER "undated_cash" BEFORE INSERT OR UPDATE OF "state" ON "payments" FOR EACH ROW WHEN (
  NEW."method_ref" IS NULL AND NEW."hold_ref" IS NULL AND NEW."settled_at" IS NULL AND NEW."owed_since" IS NULL
  AND (NEW."kind", NEW."state") IN (('fare', 'captured'), ('cancel_fee', 'pending'))
) EXECUTE FUNCTION "date_cash_payment"();
