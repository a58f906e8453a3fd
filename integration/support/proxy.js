import { once } from 'node:events';
import http from 'node:http';

/** Forwards to the test server, records routes, and can lose responses. */
export async function startProxy(targetBaseUrl) {
  const routes = [];
  const lostResponseRoutes = new Set();

  const server = http.createServer((request, response) => {
    const { method, headers } = request;
    const url = new URL(request.url, targetBaseUrl);
    const route = `${method} ${url.pathname}`;
    routes.push(route);

    const targetRequest = http.request(
      url,
      { method, headers },
      targetResponse => {
        if (lostResponseRoutes.has(route)) {
          targetResponse.resume();
          response.destroy();
        } else {
          response.writeHead(targetResponse.statusCode, targetResponse.headers);
          targetResponse.pipe(response);
        }
      },
    );
    targetRequest.on('error', () => response.destroy());
    request.pipe(targetRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    routes,
    /** The server still handles each request to `route`, such as "POST /ask". */
    loseResponses: route => lostResponseRoutes.add(route),
    deliverResponses: () => lostResponseRoutes.clear(),
    closeProxy() {
      server.close();
      server.closeAllConnections();
    },
  };
}
