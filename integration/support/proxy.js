import { once } from 'node:events';
import http from 'node:http';

/**
 * Forwards to the test server, records routes such as "POST /ask", and can lose
 * or delay a response after the server has handled its request.
 */
export async function startProxy(targetBaseUrl) {
  const routes = [];
  const lostResponseRoutes = new Set();
  const callbacksByRoute = new Map();
  let isReachable = true;

  async function forwardResponse(route, targetResponse, response) {
    const callback = callbacksByRoute.get(route);
    callbacksByRoute.delete(route);
    await callback?.();

    if (lostResponseRoutes.has(route)) {
      targetResponse.resume();
      response.destroy();
    } else {
      response.writeHead(targetResponse.statusCode, targetResponse.headers);
      targetResponse.pipe(response);
    }
  }

  const server = http.createServer((request, response) => {
    if (!isReachable) {
      response.destroy();
      return;
    }
    const { method } = request;
    // Under load, an idle connection can be closed just as it is reused.
    const headers = { ...request.headers, connection: 'close' };
    const url = new URL(request.url, targetBaseUrl);
    const route = `${method} ${url.pathname}`;
    routes.push(route);

    const targetRequest = http.request(
      url,
      { method, headers },
      targetResponse => forwardResponse(route, targetResponse, response),
    );
    targetRequest.on('error', () => response.destroy());
    request.pipe(targetRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    routes,
    countRequests: route => routes.filter(other => other === route).length,
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
    loseResponses: route => lostResponseRoutes.add(route),
    deliverResponses: () => lostResponseRoutes.clear(),
    /** The next response of `route` waits until `callback` has finished. */
    runBeforeResponse: (route, callback) =>
      callbacksByRoute.set(route, callback),
    closeProxy() {
      server.close();
      server.closeAllConnections();
    },
  };
}
