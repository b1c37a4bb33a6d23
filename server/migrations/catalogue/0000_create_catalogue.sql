CREATE TABLE `branches` (
	`id` text PRIMARY KEY NOT NULL,
	`store_id` text NOT NULL,
	`name` text NOT NULL,
	`name_ar` text,
	`city` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `branches_store` ON `branches` (`store_id`);--> statement-breakpoint
CREATE TABLE `compatibility` (
	`part_row_id` integer NOT NULL,
	`model_key` text NOT NULL,
	`year_from` integer NOT NULL,
	`year_to` integer NOT NULL,
	`vin_pattern` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`source` text NOT NULL,
	`confirmed_at` text NOT NULL,
	PRIMARY KEY(`part_row_id`, `model_key`, `year_from`, `year_to`, `vin_pattern`),
	FOREIGN KEY (`part_row_id`) REFERENCES `parts`(`row_id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `offers` (
	`part_row_id` integer NOT NULL,
	`branch_id` text NOT NULL,
	`condition` text NOT NULL,
	`price_minor` integer,
	`currency` text NOT NULL,
	`quantity` integer NOT NULL,
	`stock_confirmed_at` text,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`part_row_id`, `branch_id`, `condition`),
	FOREIGN KEY (`part_row_id`) REFERENCES `parts`(`row_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `parts` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`sku` text,
	`name_ar` text,
	`name_en` text,
	`oe_numbers` text NOT NULL,
	`barcode` text,
	`brand` text,
	`category` text NOT NULL,
	`image_urls` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parts_id` ON `parts` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `parts_sku` ON `parts` (`sku`);--> statement-breakpoint
CREATE TABLE `store_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`store_id` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`store_id`) REFERENCES `stores`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stores` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_ar` text,
	`phone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vin_patterns` (
	`vin_pattern` text NOT NULL,
	`year_from` integer NOT NULL,
	`year_to` integer NOT NULL,
	`make` text NOT NULL,
	`model` text,
	`engine` text,
	PRIMARY KEY(`vin_pattern`, `year_from`, `year_to`)
);
