import { loadConfig } from './config/index.js';
import { createLogger } from './logger.js';
import { runCommand, waitForShutdownSignal } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const server = await startServer({
    config,
    logger: createLogger(config.logLevel),
    // No store is connected, so PUT /subscription answers billing_unavailable.
    receiptVerifier: null,
  });
  await waitForShutdownSignal();
  await server.close();
});
