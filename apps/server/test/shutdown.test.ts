import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startDevelopmentServer } from '../dev/development-server';

test('shutdown closes a connection that never sent a request', async () => {
  const server = await startDevelopmentServer();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  await fetch(`${server.url}/health`);
  await Promise.all([server.stopServer(), once(socket.resume(), 'close')]);
  expect(socket.bytesRead).toBe(0);
});
