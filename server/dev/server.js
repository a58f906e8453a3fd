import cors from 'cors';
import { AI_VALIDATORS } from '../src/config/aiConfig.js';
import {
  defineInteger,
  omitBlankVariables,
  readEnvironment,
} from '../src/config/environment.js';
import { loadConfig } from '../src/config/index.js';
import { createLogger } from '../src/logger.js';
import { runCommand, waitForShutdownSignal } from '../src/runCommand.js';
import { startServer } from '../src/startServer.js';
import { startFakeAiService } from './ai/fakeAiService.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { startMailInbox } from './mailInbox.js';
import { seedTestLogins, TEST_LOGINS } from './testLogins.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function definePort(defaultPort) {
  return defineInteger({ min: 0, max: 65535, default: defaultPort });
}

function printMessage({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

function printSummary({ server, fakeAiService, mailInbox }) {
  const { freeEmail, paidEmail, password } = TEST_LOGINS;
  const aiServices = fakeAiService
    ? `fake, at ${fakeAiService.baseUrl}`
    : 'from the AI_* variables';
  console.log(`Wonderpip API: http://localhost:${server.port}
AI services:   ${aiServices}
Mail inbox:    ${mailInbox.messagesUrl}
Test logins:   ${freeEmail} and ${paidEmail}, password ${password}`);
}

await runCommand(async () => {
  const environment = omitBlankVariables(process.env);
  const ports = readEnvironment(environment, {
    PORT: definePort(3000),
    FAKE_AI_PORT: definePort(3001),
    MAIL_INBOX_PORT: definePort(3002),
  });
  const hasAiVariables = Object.keys(AI_VALIDATORS).some(
    name => name in environment,
  );
  const fakeAiService = hasAiVariables
    ? null
    : await startFakeAiService({ port: ports.FAKE_AI_PORT });
  const mailInbox = await startMailInbox({
    httpPort: ports.MAIL_INBOX_PORT,
    onMessage: printMessage,
  });
  const config = loadConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    // A phone works too: the app joins the media id to its own base URL.
    PUBLIC_BASE_URL: `http://localhost:${ports.PORT}`,
    SMTP_URL: mailInbox.smtpUrl,
    MAIL_FROM: 'Wonderpip <hello@wonderpip.test>',
    LOG_LEVEL: 'warn',
    JOB_RETRY_DELAY_SECONDS: '0',
    ...fakeAiService?.environment,
    ...environment,
  });

  await createDatabaseIfMissing(config.database.url);
  await seedTestLogins(config.database);
  const server = await startServer({
    config,
    logger: createLogger(config.logLevel),
    receiptVerifier: fakeReceiptVerifier,
    middleware: [
      cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'] }),
    ],
  });
  printSummary({ server, fakeAiService, mailInbox });

  await waitForShutdownSignal();
  // A request that waits for a hanging fake stage would delay the server's shutdown.
  await Promise.all([server.close(), fakeAiService?.close()]);
  await mailInbox.close();
});
