import { once } from 'node:events';
import { createServer } from 'node:http';

// Longer than the usual 60 s of a proxy, which must close an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// The app has abandoned any older request.
const DRAIN_TIMEOUT_MS = 45_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function drainConnections(server) {
  server.close();
  // close() leaves open a keep-alive connection that becomes idle later.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(server, 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Listens on every interface. close() lets requests in progress finish. */
export async function startHttpServer(app, port) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port), 'listening');
  return { port: server.address().port, close: () => drainConnections(server) };
}
