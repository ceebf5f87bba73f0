CREATE TABLE "operators" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
UPDATE "vehicle_classes" SET "width_m" = 1.85, "length_m" = 4.5 WHERE "code" = 'small_van';
--> statement-breakpoint
UPDATE "vehicle_classes" SET "width_m" = 2.05, "length_m" = 5.9 WHERE "code" = 'van';
