import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';

import { onTestFinished } from 'vitest';

/** A server for responses that no simulated portal gives. It stops when the test ends. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: new URL(`http://127.0.0.1:${server.address().port}/`), requests };
}
