CREATE TABLE "operators" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "cities" ADD COLUMN "time_factor" double precision DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "cities" ADD COLUMN "time_zone" text DEFAULT 'Europe/Helsinki' NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_classes" ADD COLUMN "width_m" double precision DEFAULT 2.3 NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicle_classes" ADD COLUMN "length_m" double precision DEFAULT 7.5 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "accuracy_m" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "silent_s" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "first_driving_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "driver_locations" ADD COLUMN "last_driving_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "driver_fell_silent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "silent_s" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "driven_s" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivered_from_afar" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "problem_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "pickup_corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "dropoff_corrected_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "orders_by_number" ON "orders" USING btree ("serial");--> statement-breakpoint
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
