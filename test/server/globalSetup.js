import { startDevServer } from './devServer';

export default async function startIntegrationServer() {
  const devServer = await startDevServer();
  // Jest shares globals with globalTeardown, and only process.env with tests.
  globalThis.devServer = devServer;
  process.env.API_BASE_URL = devServer.apiBaseUrl;
  process.env.FAKE_AI_URL = devServer.fakeAiUrl;
  process.env.DATABASE_URL = devServer.databaseUrl;
}
