import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export function buildServerEnvironment({
  databaseUrl,
  aiEnvironment,
  smtpUrl,
}) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_BASE_URL: 'https://api.wonderpip.test',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Wonderpip <hello@wonderpip.test>',
    ...aiEnvironment,
  };
}

function spawnScript(scriptPath, environment, args = []) {
  const absolutePath = fileURLToPath(
    new URL(`../../${scriptPath}`, import.meta.url),
  );
  return spawn(process.execPath, [absolutePath, ...args], {
    env: environment,
    // In server/, the script would load the developer's .env file.
    cwd: new URL('.', import.meta.url),
  });
}

/** Runs a script to its end. scriptPath is relative to server/. */
export async function runScript(scriptPath, environment, args) {
  const child = spawnScript(scriptPath, environment, args);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Resolves when the script logs 'Server started'. stop(signal) resolves with the exit code. */
export async function spawnServer(scriptPath, environment) {
  const child = spawnScript(scriptPath, environment);
  const exit = once(child, 'exit');
  const stdoutLines = createInterface(child.stdout);
  const stderrText = text(child.stderr);

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      stdoutLines.on('line', line => {
        if (line.includes(`"message":"${message}"`)) {
          resolve(JSON.parse(line));
        }
      });
      stderrText.then(stderr =>
        reject(new Error(`${scriptPath} exited: ${stderr}`)),
      );
    });
  }

  const logEntry = await waitForLogEntry('Server started');
  return {
    logEntry,
    waitForLogEntry,
    pid: child.pid,
    baseUrl: `http://127.0.0.1:${logEntry.port}`,

    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
