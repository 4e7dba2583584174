CREATE TABLE `anchor_alarms` (
	`id` text PRIMARY KEY NOT NULL,
	`watch_id` text NOT NULL,
	`title` text NOT NULL,
	`raised_at_ms` integer NOT NULL,
	`distance_m` real,
	FOREIGN KEY (`watch_id`) REFERENCES `anchor_watches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `anchor_alarms_watch` ON `anchor_alarms` (`watch_id`);--> statement-breakpoint
CREATE TABLE `anchor_track_chunks` (
	`watch_id` text NOT NULL,
	`chunk_index` integer NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`points` text NOT NULL,
	PRIMARY KEY(`watch_id`, `chunk_index`),
	FOREIGN KEY (`watch_id`) REFERENCES `anchor_watches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `anchor_watches` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`vessel_id` text,
	`vessel_name` text,
	`boat_length_m` real,
	`bow_height_m` real,
	`name` text NOT NULL,
	`notes` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` real NOT NULL,
	`rode_m` real,
	`depth_m` real,
	`dropped_at_ms` integer NOT NULL,
	`armed_at_ms` integer,
	`ended_at_ms` integer
);
--> statement-breakpoint
CREATE INDEX `anchor_watches_ended_at` ON `anchor_watches` (`ended_at_ms`);--> statement-breakpoint
CREATE TABLE `log_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`text` text,
	`transcript` text,
	`occurred_at_ms` integer,
	`media_name` text,
	`duration_ms` integer
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`voyage_id` text,
	`type` text NOT NULL,
	`occurred_at_ms` integer NOT NULL,
	`created_at_ms` integer NOT NULL,
	`time_zone` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	`transcript` text DEFAULT '' NOT NULL,
	`search_text` text NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`fix_age_ms` integer,
	`cog_deg` real,
	`sog_kn` real,
	`heading_deg` real,
	`pressure_hpa` real,
	`distance_run_nm` real,
	`depth_m` real,
	`wind_speed_kn` real,
	`wind_direction_deg` real,
	`media_name` text,
	`duration_ms` integer,
	`waveform` text,
	FOREIGN KEY (`voyage_id`) REFERENCES `voyages`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `log_entries_occurred_at` ON `log_entries` (`occurred_at_ms`);--> statement-breakpoint
CREATE INDEX `log_entries_voyage` ON `log_entries` (`voyage_id`,`occurred_at_ms`);--> statement-breakpoint
CREATE INDEX `log_entries_media` ON `log_entries` (`media_name`);--> statement-breakpoint
CREATE TABLE `pending_media` (
	`media_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voice_recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`recorded_at_ms` integer NOT NULL,
	`lat` real,
	`lon` real,
	`media_name` text,
	`duration_ms` integer NOT NULL,
	`waveform` text NOT NULL,
	`transcript` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voyage_track_chunks` (
	`voyage_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`starts_segment` integer NOT NULL,
	`distance_nm` real NOT NULL,
	`under_way_ms` integer NOT NULL,
	`outline` text NOT NULL,
	`points` text NOT NULL,
	PRIMARY KEY(`voyage_id`, `start_ms`),
	FOREIGN KEY (`voyage_id`) REFERENCES `voyages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `voyages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`title` text NOT NULL,
	`vessel_id` text,
	`vessel_name` text,
	`time_zone` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer,
	`distance_nm` real DEFAULT 0 NOT NULL,
	`under_way_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `voyages_started_at` ON `voyages` (`started_at_ms`);--> statement-breakpoint
CREATE TABLE `mob_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`started_at_ms` integer NOT NULL,
	`recovered_at_ms` integer,
	`target_mark_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mob_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`event_id` text NOT NULL,
	`mark_index` integer NOT NULL,
	`marked_at_ms` integer NOT NULL,
	`lat` real,
	`lon` real,
	`accuracy_m` real,
	`fix_offset_ms` integer,
	`is_awaiting_fix` integer NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `mob_events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `mob_marks_event` ON `mob_marks` (`event_id`);--> statement-breakpoint
CREATE TABLE `passages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`name` text NOT NULL,
	`planned_speed_kn` real NOT NULL,
	`depart_at_ms` integer,
	`waypoints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `user_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `tide_almanacs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`name` text NOT NULL,
	`time_zone` text NOT NULL,
	`table_time_zone` text NOT NULL,
	`extremes` text NOT NULL,
	`secondary_port` text
);
--> statement-breakpoint
CREATE TABLE `tide_gates` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`name` text NOT NULL,
	`source_reference` text NOT NULL,
	`condition` text NOT NULL,
	`follows_vessel` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vessels` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at_ms` integer NOT NULL,
	`name` text NOT NULL,
	`length_m` real,
	`beam_m` real,
	`draft_m` real,
	`air_draft_m` real,
	`bow_height_m` real,
	`rode_type` text NOT NULL,
	`rode_length_m` real,
	`default_scope` real,
	`is_active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `forecast_cache` (
	`id` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`requested_day_count` integer NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `grib_files` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at_ms` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pressure_readings` (
	`timestamp_ms` integer PRIMARY KEY NOT NULL,
	`pressure_hpa` real NOT NULL,
	`source` text NOT NULL
);
