CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`auth_provider` text NOT NULL,
	`provider_sub` text NOT NULL,
	`display_name` text NOT NULL,
	`display_name_confirmed` integer DEFAULT false NOT NULL,
	`default_visibility` text DEFAULT 'private' NOT NULL,
	`role` text DEFAULT 'member' NOT NULL,
	`terms_accepted_at` text,
	`suspended_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_auth_provider_provider_sub_unique` ON `users` (`auth_provider`,`provider_sub`);--> statement-breakpoint
CREATE TABLE `cafes` (
	`id` text PRIMARY KEY NOT NULL,
	`base` text NOT NULL,
	`edits` text,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cafes_revision_unique` ON `cafes` (`revision`);