import { startServerProcess } from '../../test/server/serverProcess';

/** Builds and serves the preview. Playwright calls the result as teardown. */
export default async function startPreview() {
  console.log('Building the preview, which takes minutes with a cold cache.');
  const { readyMatch, stopProcess } = await startServerProcess({
    args: ['dev/web/server.js', '--release'],
    environment: { ...process.env, PREVIEW_PORT: '0' },
    readyPattern: /Browser preview: \S+:(?<port>\d+)\n/,
  });
  process.env.PREVIEW_URL = `http://127.0.0.1:${readyMatch.groups.port}`;
  return stopProcess;
}
