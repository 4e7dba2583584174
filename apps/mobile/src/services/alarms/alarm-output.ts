import * as v from 'valibot';
import type { AlarmPlayer, AlarmSound } from '../../platform/alarm-player';
import { createReconciler } from '../runtime/call-queue';
import type { Lifecycle } from '../runtime/lifecycle';
import type { SettingsService } from '../settings/settings-service';

/**
 * Returns a function that sets the sound, with vibration and full volume; null stops them and restores the volume.
 * Repeating a sound resumes a player that the system paused. The promise resolves when the player has the new state.
 */
export function createAlarmOutput(dependencies: {
  player: AlarmPlayer;
  lifecycle: Lifecycle;
  ready: Promise<void>;
  settings: SettingsService;
}): (sound: AlarmSound | null) => Promise<void> {
  const { player, lifecycle, ready, settings } = dependencies;
  const volumeToRestore = settings.defineSetting({
    key: 'alarmVolumeToRestore',
    scope: 'device',
    schema: v.nullable(v.number()),
    defaultValue: null,
    description: 'alarm state',
  });
  let requestedSound: AlarmSound | null = null;
  let lastChange = Promise.resolve();

  async function raiseVolume(): Promise<void> {
    const volume = await player.getVolume();
    if (volume === 1) return;
    if (volume !== null && volumeToRestore.getState() === null) volumeToRestore.setValue(volume);
    await player.setVolume(1);
  }

  async function restoreVolume(): Promise<void> {
    const volume = volumeToRestore.getState();
    if (volume === null) return;
    await player.setVolume(volume);
    volumeToRestore.setValue(null);
  }

  // The volume is raised even when the player fails, because the notification rings at that volume too.
  const applySound = createReconciler(lifecycle, 'applySound', () =>
    requestedSound ? player.playSound(requestedSound).finally(raiseVolume) : player.stopSound().then(restoreVolume),
  );

  // The previous process may have died with the volume raised. `ready` lets its alarms resume first.
  void Promise.all([settings.loaded, ready]).then(() => volumeToRestore.getState() !== null && void applySound());

  return (sound) => {
    if (sound === null && requestedSound === null) return lastChange;
    const hasToggled = sound === null || requestedSound === null;
    requestedSound = sound;
    lastChange = applySound();
    if (hasToggled) lifecycle.runTask('setVibration', () => player.setVibration(sound !== null));
    return lastChange;
  };
}
