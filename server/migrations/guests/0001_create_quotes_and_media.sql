CREATE TABLE `media` (
	`key` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`quote_id` text,
	`photo_index` integer,
	`created_at` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_session` ON `media` (`session_id`,`quote_id`);--> statement-breakpoint
CREATE INDEX `media_quote` ON `media` (`quote_id`);--> statement-breakpoint
CREATE TABLE `quote_replies` (
	`id` text PRIMARY KEY NOT NULL,
	`quote_id` text NOT NULL,
	`branch_id` text NOT NULL,
	`price_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`condition` text NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quote_replies_quote_branch` ON `quote_replies` (`quote_id`,`branch_id`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`idempotency_key` text,
	`vehicle_id` text,
	`vehicle` text,
	`description` text NOT NULL,
	`oe_number` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radius_km` integer NOT NULL,
	`contact_name` text,
	`contact_phone` text,
	`created_at` text NOT NULL,
	`closed_at` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_id` ON `quotes` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_session_idempotency_key` ON `quotes` (`session_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `quotes_vehicle` ON `quotes` (`vehicle_id`);