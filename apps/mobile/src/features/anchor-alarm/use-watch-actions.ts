import { computeDestination, InputError, type Fix, type Position } from '@skipper/geo';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/use-services';
import { waitForAccurateFix } from '../../services/location/wait-for-fix';
import { readFieldValues } from '../../ui/fields/use-field';
import type { AnchorStatus } from './use-anchor-status';
import type { WatchForm } from './use-watch-form';

/** Each action throws InputError with what the skipper must do. */
interface WatchActions {
  dropAnchor(): Promise<void>;
  applyOffset(): Promise<void>;
  saveChanges(): Promise<void>;
  armWatch(): Promise<void>;
}

export function useWatchActions({ watch, isArmed }: AnchorStatus, form: WatchForm): WatchActions {
  const services = useServices();
  const { anchor, anchorReadiness, stay } = services;
  const changes = { ...form.values, ...form.fields.anchor.value };

  function storeSounding(): void {
    if (form.newSounding !== undefined) stay.updateStay({ sounding: form.newSounding });
  }

  function storeChanges(): void {
    if (!watch) return;
    anchor.adjustWatch(changes);
    storeSounding();
  }

  // Until the watch is armed each edit is stored at once, so leaving the screen loses nothing.
  const storeDraft = useEffectEvent(() => !isArmed && storeChanges());
  const changesKey = JSON.stringify(changes);
  useEffect(() => void storeDraft(), [changesKey]);

  function setAnchor(position: Position): void {
    if (watch) return form.fields.anchor.setValue(position);
    anchor.dropAnchor(position, form.values);
    storeSounding();
  }

  async function convertToTrueDeg(bearingDeg: number, fix: Fix): Promise<number> {
    if (form.bearingReference === 'true') return bearingDeg;
    const { computeVariationDeg, convertMagneticToTrueDeg } = await import('@skipper/geo/magnetic');
    return convertMagneticToTrueDeg(bearingDeg, computeVariationDeg(fix, fix.timestampMs));
  }

  async function saveChanges(): Promise<void> {
    readFieldValues(form.fields);
    storeChanges();
  }

  return {
    saveChanges,
    dropAnchor: async () => setAnchor(await waitForAccurateFix(services)),
    async applyOffset() {
      const { bearingDeg, distanceM } = readFieldValues(form.offsetFields);
      const fix = await waitForAccurateFix(services);
      setAnchor(computeDestination(fix, await convertToTrueDeg(bearingDeg ?? 0, fix), distanceM ?? 0));
    },
    async armWatch() {
      await saveChanges();
      if (await anchorReadiness.requestArming()) return;
      throw new InputError(`Cannot arm: ${anchorReadiness.store.getState()[0]?.title.toLowerCase()}.`);
    },
  };
}
