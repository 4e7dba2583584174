import { createDatabase, type Database } from '../db/database';
import type { Platform } from '../platform/platform';
import { createAlarmService, type AlarmService } from './alarms/alarm-service';
import { createNotificationService, type NotificationService } from './alarms/notification-service';
import { createLocationService, type LocationService } from './location/location-service';
import { createPermissionService, type PermissionService } from './permissions/permission-service';
import { createLifecycle, type Lifecycle } from './runtime/lifecycle';
import { createTicker, type Ticker } from './runtime/ticker';
import { withTimeout } from './runtime/time';
import { createPreferences, type Preferences } from './settings/preferences';
import { createSettingsService, type SettingsService } from './settings/settings-service';
import { createPersistenceService, type PersistenceService } from './storage/persistence-service';

const START_UP_TIMEOUT_MS = 5000;

/** The services that every tool's service builds on. A service names those that it needs with Pick. */
export interface CoreServices {
  /** Its clock is lifecycle.clock. */
  readonly platform: Platform;
  readonly lifecycle: Lifecycle;
  /** Resolves when the permissions and every loadState call of start-up have been read, have failed or have timed out. */
  readonly ready: Promise<void>;
  readonly alarms: AlarmService;
  readonly database: Database;
  readonly location: LocationService;
  readonly notifications: NotificationService;
  readonly permissions: PermissionService;
  readonly persistence: PersistenceService;
  readonly preferences: Preferences;
  readonly settings: SettingsService;
  readonly ticker: Ticker;
}

export function createCoreServices(systemPlatform: Platform): CoreServices {
  const lifecycle = createLifecycle(systemPlatform);
  const platform = { ...systemPlatform, clock: lifecycle.clock };
  const { clock, logger } = platform;
  const database = createDatabase(platform.sqlDriver);
  const persistence = createPersistenceService({ database, lifecycle, logger });
  const settings = createSettingsService({ clock, persistence });
  const permissions = createPermissionService(platform, lifecycle);
  const ready = withTimeout(
    clock,
    permissions.refreshStatuses().then(persistence.flushOperations),
    START_UP_TIMEOUT_MS,
  ).catch((error: unknown) => logger.logError('start-up load failed', error));
  const notifications = createNotificationService({ scheduler: platform.notificationScheduler, lifecycle, ready });
  const ticker = createTicker(lifecycle, platform.locationProvider);
  return {
    platform,
    lifecycle,
    ready,
    alarms: createAlarmService({ platform, lifecycle, notifications, ready, settings, ticker }),
    database,
    location: createLocationService({ platform, lifecycle, permissions, ready }),
    notifications,
    permissions,
    persistence,
    preferences: createPreferences(settings),
    settings,
    ticker,
  };
}
