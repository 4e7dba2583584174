import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts an HTTP server on 127.0.0.1. handleRequest receives the request, with its body read, and the response. */
export async function startHttpMock(handleRequest) {
  const requests = [];
  const server = http.createServer(async (incomingMessage, response) => {
    const { method, url, headers } = incomingMessage;
    const request = { method, url, headers, body: await text(incomingMessage).catch(() => '') };
    requests.push(request);
    await handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    stopMock() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** reply is { status, headers, body }, or 'hang' for no answer, or 'reset' for a dropped connection. */
export function writeReply(response, reply) {
  if (reply === 'reset') response.destroy();
  if (typeof reply === 'string') return;
  const { status = 200, headers, body = {} } = reply;
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}
