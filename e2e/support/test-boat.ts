import { ANCHOR, emitFixesAt } from '../../test-support/anchoring';
import type { Phone } from './phone';

export { ANCHOR, emitFixesAt };

export const TEST_VESSEL = {
  Name: 'Halcyon',
  Length: '11',
  Draft: '1.8',
  'Bow height': '1.2',
  'Rode length': '60',
  'Default scope': '4',
};

/** Adds the vessel, starting and ending on Home. */
export async function addVessel(phone: Phone, fields: Record<string, string> = TEST_VESSEL) {
  await phone.tapButtons('Vessels', 'Add vessel');
  await phone.fillFields(fields);
  await phone.tapButtons('Save');
  await phone.getButton('Add vessel').waitFor();
  await phone.tapButtons('Back');
}

/** Arms a 40 m circle, starting on Home and ending on the Anchor Alarm screen. */
export async function armAlarm(phone: Phone, anchor = ANCHOR) {
  await phone.simulator.emitFix({ ...anchor, accuracyM: 5 });
  await phone.tapButtons('Anchor Alarm', 'Drop anchor here');
  await phone.fillFields({ Radius: '40' });
  await phone.tapButtons('Arm');
  await phone.getButton('End watch').waitFor();
}

/** Buys Premium, shares the armed watch and returns its pairing code. */
export async function shareWatch(phone: Phone) {
  await phone.tapButtons('Share remotely', 'Buy Premium');
  return (await phone.getReadout('Pairing code').getAttribute('aria-label')).slice(-6);
}
