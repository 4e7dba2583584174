import { fetch } from 'expo/fetch';
import * as battery from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import * as fileSystem from 'expo-file-system';
import * as keepAwake from 'expo-keep-awake';
import * as location from 'expo-location';
import * as nextLocation from 'expo-location/next';
import * as notifications from 'expo-notifications';
import * as secureStore from 'expo-secure-store';
import * as sqlite from 'expo-sqlite';
import * as taskManager from 'expo-task-manager';
import { AppState, Dimensions, Linking, Platform as System, Share, Vibration } from 'react-native';
import { createApiClient } from '../http/api-client';
import { createServerClients } from '../http/server-clients';
import type { Logger } from '../logger';
import type { Platform } from '../platform';
import { createNativeAds } from './ads';
import { createAndroidLocationSession } from './android/location-session';
import { createAndroidNotificationScheduler } from './android/notification-scheduler';
import { createAndroidSoundPlayer } from './android/sound-player';
import { createAndroidSystemSettings } from './android/system-settings';
import { createNativeAudio } from './audio';
import { BUILD_SETTINGS } from './build-settings';
import { createNativeCamera } from './camera';
import { createNativeClock } from './clock';
import { createNativeDevice, type SystemSettings } from './device';
import { createNativeFileStore } from './file-store';
import { createForegroundState } from './foreground-state';
import { createIosLocationSession } from './ios/location-session';
import { createIosNotificationScheduler } from './ios/notification-scheduler';
import { createIosSoundPlayer } from './ios/sound-player';
import { createIosSystemSettings } from './ios/system-settings';
import {
  loadAds,
  loadAudio,
  loadBackgroundFetch,
  loadBackgroundTimer,
  loadClipboard,
  loadCompressor,
  loadHtmlToPdf,
  loadImageManipulator,
  loadImagePicker,
  loadMapLibre,
  loadNotifyKit,
  loadPurchases,
  loadSensors,
  loadSharing,
  loadSound,
  loadSpeechRecognition,
  loadTcpSocket,
  loadVideo,
  loadVolumeManager,
} from './libraries';
import { createNativeLocationProvider, type CoordinatesListener, type LocationSession } from './location';
import { createNativePdfRenderer } from './pdf-renderer';
import { createNativePeriodicTask } from './periodic-task';
import { createNativePermissionProvider } from './permissions';
import { createNativePressureSensor } from './pressure-sensor';
import { createNativePushReceiver } from './push-receiver';
import { createNativeSecretStore } from './secret-store';
import { createNativeSharing } from './sharing';
import { createNativeSqlDriver } from './sql-driver';
import { createNativeStoreBilling } from './store-billing';
import { createNativeTcpClient } from './tcp-client';
import { createNativeTileMap } from './tile-map';
import { createNativeTranscriber } from './transcriber';
import { createVibrator, type SoundPlayer } from './vibration';

interface SystemAdapters extends Pick<Platform, 'clock' | 'notificationScheduler' | 'pushReceiver'> {
  readonly soundPlayer: SoundPlayer;
  readonly systemSettings: SystemSettings;
  readonly createLocationSession: (listener: CoordinatesListener) => LocationSession;
}

function createAndroidAdapters(logger: Logger): SystemAdapters {
  const clock = createNativeClock(loadBackgroundTimer().default);
  const notifyKit = loadNotifyKit();
  return {
    clock,
    notificationScheduler: createAndroidNotificationScheduler({ clock, logger, notifications, notifyKit }),
    pushReceiver: createNativePushReceiver(notifications, taskManager, logger),
    soundPlayer: createAndroidSoundPlayer(loadSound, loadVolumeManager),
    systemSettings: createAndroidSystemSettings({ battery, linking: Linking, notifications, notifyKit }),
    createLocationSession: (listener) => createAndroidLocationSession({ clock, logger, nextLocation }, listener),
  };
}

function createIosAdapters(logger: Logger): SystemAdapters {
  return {
    clock: createNativeClock(null),
    notificationScheduler: createIosNotificationScheduler(notifications, logger),
    pushReceiver: createNativePushReceiver(notifications, null, logger),
    soundPlayer: createIosSoundPlayer(loadAudio, loadSound, fileSystem.Paths),
    systemSettings: createIosSystemSettings(Linking),
    createLocationSession: (listener) => createIosLocationSession({ location, logger, taskManager }, listener),
  };
}

/** Defines the background tasks and handlers, so it must run synchronously while the entry point is evaluated. */
export function createNativePlatform(): Platform {
  const logger: Logger = { logError: (message, error) => console.error(message, error) };
  const androidApiLevel = System.OS === 'android' ? System.Version : null;
  const { clock, createLocationSession, notificationScheduler, pushReceiver, soundPlayer, systemSettings } =
    androidApiLevel === null ? createIosAdapters(logger) : createAndroidAdapters(logger);
  const { adUnitIds, mapAttribution, mapStyleUrl, premiumProduct, serverUrl } = BUILD_SETTINGS;
  const foregroundState = createForegroundState(AppState);
  const getLocale = (): string => new Intl.DateTimeFormat().resolvedOptions().locale;
  const apiClient = createApiClient({ serverUrl, fetch, clock }, createNativeSecretStore(secureStore));
  return {
    ...createServerClients(apiClient, createNativeStoreBilling(loadPurchases, premiumProduct)),
    ads: createNativeAds(loadAds, adUnitIds[systemSettings.os], logger),
    alarmPlayer: { ...soundPlayer, ...createVibrator(Vibration) },
    audio: createNativeAudio(loadAudio, clock, systemSettings.os),
    camera: createNativeCamera({ loadCompressor, loadImageManipulator, loadImagePicker, loadVideo }),
    clock,
    device: createNativeDevice({
      battery,
      dimensions: Dimensions,
      foregroundState,
      keepAwake,
      linking: Linking,
      nextLocation,
      randomUUID,
      systemSettings,
    }),
    fileStore: createNativeFileStore(fileSystem),
    locationProvider: createNativeLocationProvider(location, createLocationSession, logger),
    logger,
    notificationScheduler,
    pdfRenderer: createNativePdfRenderer(loadHtmlToPdf, randomUUID),
    periodicTask: createNativePeriodicTask(loadBackgroundFetch, logger),
    permissionProvider: createNativePermissionProvider({
      foregroundState,
      loadAudio,
      loadImagePicker,
      nextLocation,
      notifications,
    }),
    pressureSensor: createNativePressureSensor(loadSensors),
    pushReceiver,
    sharing: createNativeSharing({ linking: Linking, loadClipboard, loadSharing, share: Share }),
    sqlDriver: createNativeSqlDriver(sqlite),
    tcpClient: createNativeTcpClient(loadTcpSocket),
    tileMap: mapStyleUrl === null ? null : createNativeTileMap(loadMapLibre, mapStyleUrl, mapAttribution),
    transcriber: createNativeTranscriber({ androidApiLevel, clock, getLocale, loadSpeechRecognition, logger }),
  };
}
