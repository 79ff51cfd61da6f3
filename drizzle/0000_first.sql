CREATE TABLE `kits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit_system` text NOT NULL,
	`currency` text NOT NULL,
	`items` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `line_items` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`trade_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`unit` text NOT NULL,
	`unit_cost` real,
	`waste_pct` real NOT NULL,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`sort_order` real NOT NULL,
	`cost_parts` text,
	`steps` text NOT NULL,
	`follows` text NOT NULL,
	`measure_only` integer NOT NULL,
	`is_budget` integer NOT NULL,
	`alternate` text,
	`price_id` text,
	`kit_item_id` text,
	`is_starting_price` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`) REFERENCES `trades`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `line_items_by_project` ON `line_items` (`project_id`);--> statement-breakpoint
CREATE INDEX `line_items_by_trade` ON `line_items` (`trade_id`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`line_item_id` text NOT NULL,
	`sheet_id` text,
	`kind` text NOT NULL,
	`points` text NOT NULL,
	`closed` integer NOT NULL,
	`arcs` text NOT NULL,
	`value` real NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`location` text,
	`repeats` integer NOT NULL,
	`overrides` text NOT NULL,
	`openings` text NOT NULL,
	`open_edges` text NOT NULL,
	`doorways` text NOT NULL,
	`is_doubtful` integer NOT NULL,
	`cuts_out_of` text,
	`typed` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`line_item_id`) REFERENCES `line_items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `measurements_by_project` ON `measurements` (`project_id`);--> statement-breakpoint
CREATE INDEX `measurements_by_item` ON `measurements` (`line_item_id`);--> statement-breakpoint
CREATE INDEX `measurements_by_sheet` ON `measurements` (`sheet_id`);--> statement-breakpoint
CREATE TABLE `price_links` (
	`id` text PRIMARY KEY NOT NULL,
	`price_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `prices` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text,
	`section` text,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`covers` text,
	`amount` real NOT NULL,
	`currency` text NOT NULL,
	`basis` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`client` text,
	`unit_system` text NOT NULL,
	`contingency_pct` real NOT NULL,
	`overhead_pct` real NOT NULL,
	`profit_pct` real NOT NULL,
	`is_demo` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`currency` text NOT NULL,
	`kit_rate` real,
	`total` real NOT NULL,
	`sheet_count` integer NOT NULL,
	`labour_rates` text NOT NULL,
	`tax` text,
	`alternates` text NOT NULL,
	`proposal` text NOT NULL,
	`floor_area` text,
	`dismissed_checks` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recents` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`opened_at` text NOT NULL,
	`place` text NOT NULL,
	`sheet_id` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`waste_pct` real NOT NULL,
	`contingency_pct` real NOT NULL,
	`overhead_pct` real NOT NULL,
	`profit_pct` real NOT NULL,
	`unit_system` text NOT NULL,
	`currency` text NOT NULL,
	`paper` text NOT NULL,
	`labour_rates` text NOT NULL,
	`company` text NOT NULL,
	`last_backup_at` text
);
--> statement-breakpoint
CREATE TABLE `sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`source_file` text NOT NULL,
	`source_type` text NOT NULL,
	`page_index` integer NOT NULL,
	`width_px` real NOT NULL,
	`height_px` real NOT NULL,
	`file_name` text NOT NULL,
	`password` text,
	`thumbnail_uri` text NOT NULL,
	`scale_units_per_px` real,
	`scale_unit` text,
	`calibration_points` text,
	`sort_order` real NOT NULL,
	`scale_checked` integer NOT NULL,
	`needs_measurement` integer NOT NULL,
	`repeats` integer NOT NULL,
	`turn` integer NOT NULL,
	`last_view` text,
	`name_is_typed` integer NOT NULL,
	`search_text` text,
	`superseded` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sheets_by_project` ON `sheets` (`project_id`);--> statement-breakpoint
CREATE TABLE `trades` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`built_in` integer NOT NULL
);
