import type { Ads } from './ads';
import type { AlarmPlayer } from './alarm-player';
import type { Audio } from './audio';
import type { AuthClient } from './auth-client';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Device } from './device';
import type { FileStore } from './file-store';
import type { LocationProvider } from './location-provider';
import type { Logger } from './logger';
import type { NotificationScheduler } from './notification-scheduler';
import type { PdfRenderer } from './pdf-renderer';
import type { PeriodicTask } from './periodic-task';
import type { PermissionProvider } from './permissions';
import type { PressureSensor } from './pressure-sensor';
import type { PurchaseProvider } from './purchase-provider';
import type { PushReceiver } from './push-receiver';
import type { RemoteSessionClient } from './remote-session-client';
import type { Sharing } from './sharing';
import type { SqlDriver } from './sql-driver';
import type { TcpClient } from './tcp-client';
import type { TileMap } from './tile-map';
import type { Transcriber } from './transcriber';
import type { WeatherSource } from './weather-source';

/** Everything that the app needs from the system it runs on. An entry point builds it. No method depends on `this`. */
export interface Platform {
  readonly ads: Ads;
  readonly alarmPlayer: AlarmPlayer;
  readonly audio: Audio;
  readonly authClient: AuthClient;
  readonly camera: Camera;
  readonly clock: Clock;
  readonly device: Device;
  readonly fileStore: FileStore;
  readonly locationProvider: LocationProvider;
  readonly logger: Logger;
  readonly notificationScheduler: NotificationScheduler;
  readonly pdfRenderer: PdfRenderer;
  readonly periodicTask: PeriodicTask;
  readonly permissionProvider: PermissionProvider;
  readonly pressureSensor: PressureSensor;
  readonly purchaseProvider: PurchaseProvider;
  readonly pushReceiver: PushReceiver;
  readonly remoteSessionClient: RemoteSessionClient;
  readonly sharing: Sharing;
  readonly sqlDriver: SqlDriver;
  readonly tcpClient: TcpClient;
  /** null when the build names no map style; maps then show the bundled coastline alone. */
  readonly tileMap: TileMap | null;
  readonly transcriber: Transcriber;
  readonly weatherSource: WeatherSource;
}
