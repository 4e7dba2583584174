// A server process whose push provider never answers, so that it can be killed with pushes in flight.
import { startDevelopmentServer } from '../../dev/development-server';
import { createFakePushSender } from '../../dev/fakes';

function sendPush() {
  console.log('push in flight');
  return new Promise(() => {});
}

const { url } = await startDevelopmentServer({
  databaseUrl: process.env.DATABASE_URL,
  overrides: { pushSender: { ...createFakePushSender(), sendPush } },
});
console.log(url);
