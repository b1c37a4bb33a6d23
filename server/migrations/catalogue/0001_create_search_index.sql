-- The search index. Every row is derived from `parts` and `compatibility` by the indexer.
-- The analyser emits finished tokens, so the tokenizer only has to split on spaces.
CREATE VIRTUAL TABLE `search_tokens` USING fts5(
	`tokens`,
	content = '',
	contentless_delete = 1,
	detail = none,
	tokenize = "ascii tokenchars ':/-+.'"
);
--> statement-breakpoint
-- An intersection skips whole pages of a token's parts, so small pages let it skip more.
INSERT INTO `search_tokens` (`search_tokens`, `rank`) VALUES ('pgsz', 256);
--> statement-breakpoint
CREATE TABLE `search_numbers` (
	`key` text NOT NULL,
	`part_row_id` integer NOT NULL,
	`kind` text NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`key`, `part_row_id`, `kind`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `search_numbers_part` ON `search_numbers` (`part_row_id`);
--> statement-breakpoint
CREATE TABLE `search_words` (
	`normalized` text PRIMARY KEY NOT NULL,
	`spelling` text NOT NULL
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `search_state` (
	`id` integer PRIMARY KEY CHECK (`id` = 1),
	`fingerprint` text NOT NULL
);
