import 'dotenv/config';
import { loadDatabaseConfig } from './config/index.js';
import { connectDatabase } from './db/database.js';

/** Runs an entry point. A failure prints one message and exits with code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

export function runDatabaseCommand(main) {
  return runCommand(async () => {
    const database = await connectDatabase(loadDatabaseConfig(process.env));
    await main(database);
    await database.close();
  });
}

export function parseIntegerOption(name, text, { min, max }) {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`--${name} must be an integer from ${min} to ${max}`);
  }
  return value;
}

export function waitForShutdownSignal() {
  // The listeners stay, because npm forwards a signal that the process group also received.
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
