CREATE TABLE `cafes` (
	`id` text PRIMARY KEY NOT NULL,
	`base` text NOT NULL,
	`edits` text,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cafes_revision_unique` ON `cafes` (`revision`);--> statement-breakpoint
CREATE TABLE `credits` (
	`id` text PRIMARY KEY NOT NULL,
	`credit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `source_records` (
	`key` text PRIMARY KEY NOT NULL,
	`cafe_id` text NOT NULL,
	`record` text NOT NULL,
	`generation` integer NOT NULL
);
