import * as v from 'valibot';
import type { AlarmPlayer, AlarmSound } from '../../platform/alarm-player';
import { createReconciler } from '../runtime/call-queue';
import type { Lifecycle } from '../runtime/lifecycle';
import type { SettingsService } from '../settings/settings-service';

/**
 * Returns a function that sets the sound, with vibration and full volume; null stops them and restores the volume.
 * Repeating a sound resumes a player that the system paused.
 */
export function createAlarmOutput(dependencies: {
  player: AlarmPlayer;
  lifecycle: Lifecycle;
  settings: SettingsService;
}): (sound: AlarmSound | null) => void {
  const { player, lifecycle, settings } = dependencies;
  const volumeToRestore = settings.defineSetting({
    key: 'alarmVolumeToRestore',
    scope: 'device',
    schema: v.nullable(v.number()),
    defaultValue: null,
    description: 'alarm state',
  });
  let requestedSound: AlarmSound | null = null;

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

  return (sound) => {
    if (sound === null && requestedSound === null) return;
    const hasToggled = sound === null || requestedSound === null;
    requestedSound = sound;
    void applySound();
    if (hasToggled) lifecycle.runTask('setVibration', () => player.setVibration(sound !== null));
  };
}
