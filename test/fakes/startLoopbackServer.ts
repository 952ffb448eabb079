import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Records each request, and answers with `statusCode`. While that is null, a request hangs. */
export async function startLoopbackServer() {
  // In Node, axios would otherwise send the requests to a proxy named in the environment.
  process.env.no_proxy = '127.0.0.1';
  const httpServer = createServer(async (request, response) => {
    const { method, headers, socket } = request;
    server.requests.push({ method, headers, socket, response, body: await json(request) });
    response.setHeader('Connection', 'close');
    if (server.statusCode !== null) response.writeHead(server.statusCode).end();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}/events`,
    statusCode: 204,
    requests: [],
    async close() {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
  return server;
}
