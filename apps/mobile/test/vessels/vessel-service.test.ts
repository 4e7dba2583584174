import { expect, test } from 'vitest';
import { armWatch } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

test('exactly one vessel is active, and deleting one keeps its anchorages', async () => {
  const phone = await startTestPhone();
  const { anchor, anchorages, vessels } = phone.services;
  const listActiveNames = () =>
    vessels.store.getState().vessels.flatMap(({ name, isActive }) => (isActive ? [name] : []));
  await vessels.saveVessel({ name: 'Zephyr', rodeType: 'chain' });
  await vessels.saveVessel({ name: 'Avocet', rodeType: 'rope' });
  expect(listActiveNames()).toEqual(['Zephyr']);
  const vesselId = vessels.store.getState().vessels[0].id;
  await vessels.activateVessel(vesselId);
  expect(listActiveNames()).toEqual(['Avocet']);

  await armWatch(phone, { vesselId, vesselName: 'Avocet' });
  anchor.endWatch();
  await vessels.deleteVessel(vesselId);
  await phone.waitUntilIdle();
  expect(listActiveNames()).toEqual(['Zephyr']);
  expect(await anchorages.queryAnchorages().loadResult()).toMatchObject([{ vesselName: 'Avocet' }]);
});
