CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`last_used_at` text NOT NULL,
	`merged_into_id` text,
	`field_updated_at` text NOT NULL,
	`name_key` text NOT NULL,
	`search_key` text NOT NULL,
	`search_suffixes` text NOT NULL,
	`canonical_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_name` ON `customers` (`name_key`);--> statement-breakpoint
CREATE INDEX `customers_by_last_use` ON `customers` (`last_used_at`,`search_key`);--> statement-breakpoint
CREATE INDEX `customers_by_merge_target` ON `customers` (`merged_into_id`);--> statement-breakpoint
CREATE INDEX `customers_by_canonical_id` ON `customers` (`canonical_id`,`id`);--> statement-breakpoint
CREATE TABLE `deleted_orders` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `order_events` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`type` text NOT NULL,
	`minutes` integer,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `order_events_by_order` ON `order_events` (`order_id`);--> statement-breakpoint
CREATE TABLE `orders` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`customer_id` text NOT NULL,
	`customer_name` text NOT NULL,
	`item_description` text NOT NULL,
	`item_code` text,
	`price_minor` integer NOT NULL,
	`status` text NOT NULL,
	`reserved_at` text NOT NULL,
	`deadline_at` text NOT NULL,
	`extensions_count` integer NOT NULL,
	`paid_at` text,
	`cancelled_at` text,
	`cancel_reason` text,
	`message_sent_at` text,
	`updated_at` text NOT NULL,
	`field_updated_at` text NOT NULL,
	`item_code_key` text,
	`description_key` text NOT NULL,
	`sort_key` integer NOT NULL,
	`search_terms` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE INDEX `orders_by_sort_key` ON `orders` (`session_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `orders_by_claim_time` ON `orders` (`session_id`,`reserved_at`);--> statement-breakpoint
CREATE INDEX `orders_by_item_code` ON `orders` (`session_id`,`item_code_key`);--> statement-breakpoint
CREATE INDEX `orders_by_description` ON `orders` (`session_id`,`description_key`,`item_code_key`);--> statement-breakpoint
CREATE INDEX `pending_orders` ON `orders` (`status`,`deadline_at`,`session_id`,`customer_id`,`message_sent_at`) WHERE "orders"."status" = 'pending';--> statement-breakpoint
CREATE INDEX `cancelled_orders` ON `orders` (`customer_id`,`status`,`cancelled_at`,`deadline_at`,`reserved_at`) WHERE "orders"."status" = 'cancelled';--> statement-breakpoint
CREATE INDEX `orders_by_payment_time` ON `orders` (`paid_at`,`customer_id`);--> statement-breakpoint
CREATE INDEX `orders_by_customer` ON `orders` (`customer_id`,`status`,`paid_at`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`revision` integer DEFAULT 1 NOT NULL,
	`failure_reason` text,
	`failure_field` text,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `outbox_by_failure` ON `outbox` (`failure_reason`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`is_setup_dismissed` integer DEFAULT false NOT NULL,
	`was_alert_prompt_shown` integer DEFAULT false NOT NULL,
	`muted_session_id` text,
	`order_draft` text
);
--> statement-breakpoint
CREATE TABLE `qr_image` (
	`png_base64` text,
	`hash` text
);
--> statement-breakpoint
CREATE TABLE `session_totals` (
	`session_id` text NOT NULL,
	`status` text NOT NULL,
	`order_count` integer NOT NULL,
	`total_minor` integer NOT NULL,
	PRIMARY KEY(`status`, `session_id`)
);
--> statement-breakpoint
CREATE TABLE `live_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`currency` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`field_updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `live_sessions_by_start` ON `live_sessions` (`started_at`);--> statement-breakpoint
CREATE INDEX `live_sessions_by_end` ON `live_sessions` (`ended_at`,`started_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`currency` text DEFAULT 'USD' NOT NULL,
	`default_window_min` integer DEFAULT 30 NOT NULL,
	`message_template` text,
	`notifications_on` integer DEFAULT true NOT NULL,
	`phone_region` text,
	`qr_image_hash` text,
	`has_password` integer DEFAULT false NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_deferrals` (
	`order_id` text NOT NULL,
	`undo_id` text NOT NULL,
	PRIMARY KEY(`order_id`, `undo_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`cursor` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`has_completed_first_sync` integer DEFAULT false NOT NULL
);
