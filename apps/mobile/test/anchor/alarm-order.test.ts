import { expect, test } from 'vitest';
import { listRingingTitles } from '../../../../test-support/anchoring';
import { startTestPhone } from '../support/test-phone';

test('an alarm whose priority rises moves above an older alarm', async () => {
  const phone = await startTestPhone();
  const raiseAlarm = (id, priority) =>
    phone.services.alarms.raiseAlarm({ id, title: id, body: '', sound: 'alarm', priority });
  raiseAlarm('pressure', 2);
  raiseAlarm('watch', 1);
  expect(listRingingTitles(phone)).toEqual(['pressure', 'watch']);
  raiseAlarm('watch', 3);
  expect(listRingingTitles(phone)).toEqual(['watch', 'pressure']);
});
