import type { Phone } from './phone';

const TEST_VESSEL = {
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
