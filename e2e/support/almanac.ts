import type { Phone } from './phone';

/** From the tide source picker, saves an almanac. Its [time, height] entries alternate, starting with a high water. */
export async function enterAlmanac(phone: Phone, fields: Record<string, string>, entries: readonly string[][]) {
  await phone.getRadio('Almanac').click();
  await phone.tapButtons('Type new tides');
  await phone.fillFields(fields);
  for (const [Time, Height] of entries) {
    await phone.fillFields({ Time, Height });
    await phone.tapButtons('Add');
  }
  await phone.tapButtons('Save');
}
