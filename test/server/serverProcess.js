import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Runs a Node.js script, and resolves once its standard output matches
 * readyPattern. Its standard error is inherited.
 */
export async function startServerProcess({ args, environment, readyPattern }) {
  const childProcess = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(childProcess, 'close');
  let output = '';

  await new Promise((resolve, reject) => {
    childProcess.stdout.setEncoding('utf8').on('data', chunk => {
      output += chunk;
      if (readyPattern.test(output)) {
        resolve();
      }
    });
    exitPromise.then(([exitCode]) => {
      reject(new Error(`${args[0]} exited with code ${exitCode}.\n${output}`));
    }, reject);
  });

  return {
    readyMatch: output.match(readyPattern),
    getOutput: () => output,
    async stopProcess() {
      childProcess.kill();
      await exitPromise;
    },
  };
}
