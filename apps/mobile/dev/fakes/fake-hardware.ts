import type { Platform } from '../../src/platform/platform';
import type { Services } from '../../src/services/create-services';
import { createFakeAlarmPlayer } from './fake-alarm-player';
import { createFakeAudio, createFakeTranscriber } from './fake-audio';
import { createFakeCamera } from './fake-camera';
import { createFakeClock } from './fake-clock';
import { createFakeDevice, createFakePermissionProvider } from './fake-device';
import { createFakeFileStore } from './fake-file-store';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeNotificationScheduler } from './fake-notification-scheduler';
import { createFakePeriodicTask } from './fake-periodic-task';
import { createFakePressureSensor } from './fake-pressure-sensor';
import type { FakeProcess } from './fake-process';
import { createFakePushReceiver } from './fake-push-receiver';
import { createFakeServerClients } from './fake-server-clients';
import { createFakePdfRenderer, createFakeSharing } from './fake-sharing';
import { createFakeSqlDriver } from './fake-sql-driver';
import { createFakeAds } from './fake-store-billing';
import { createFakeTcpClient } from './fake-tcp-client';
import type { FakeContext } from './phone-host';

/** The parts of the phone that outlive the app's process. */
export interface FakeHardware {
  readonly gateway: ReturnType<typeof createFakeTcpClient>;
  readonly gps: ReturnType<typeof createFakeLocationProvider>;
  readonly notifications: ReturnType<typeof createFakeNotificationScheduler>;
  readonly push: ReturnType<typeof createFakePushReceiver>;
  readonly speaker: ReturnType<typeof createFakeAlarmPlayer>;
  readonly system: ReturnType<typeof createFakeDevice>;
  createPlatform(appProcess: FakeProcess): Platform;
}

export function createFakeHardware(context: FakeContext, getServices: () => Services | null): FakeHardware {
  const gateway = createFakeTcpClient(context);
  const gps = createFakeLocationProvider(context, () => getServices()?.anchor.store.getState().watch ?? null);
  const notifications = createFakeNotificationScheduler(context);
  const periodicTask = createFakePeriodicTask(context);
  const push = createFakePushReceiver(context);
  const speaker = createFakeAlarmPlayer(context);
  const system = createFakeDevice(context);
  const createPlatform = (appProcess: FakeProcess): Platform =>
    appProcess.bindAdapters({
      ...createFakeServerClients(context, createFakeClock(context)),
      ads: createFakeAds(context),
      alarmPlayer: speaker.player,
      audio: createFakeAudio(context),
      camera: createFakeCamera(context),
      clock: createFakeClock(context),
      device: system.device,
      fileStore: createFakeFileStore(context),
      locationProvider: gps.provider,
      logger: context.host.logger,
      notificationScheduler: notifications.scheduler,
      pdfRenderer: createFakePdfRenderer(),
      periodicTask,
      permissionProvider: createFakePermissionProvider(context),
      pressureSensor: createFakePressureSensor(context),
      pushReceiver: push.receiver,
      sharing: createFakeSharing(context),
      sqlDriver: createFakeSqlDriver(context),
      tcpClient: gateway.client,
      tileMap: context.host.tileMap,
      transcriber: createFakeTranscriber(context),
    });
  return { gateway, gps, notifications, push, speaker, system, createPlatform };
}
