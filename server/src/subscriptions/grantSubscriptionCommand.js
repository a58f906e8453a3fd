import { parseArgs } from 'node:util';
import { parseIntegerOption, runDatabaseCommand } from '../runCommand.js';
import { grantSubscription } from './subscriptions.js';

await runDatabaseCommand(async database => {
  const { values: options } = parseArgs({
    options: { email: { type: 'string' }, days: { type: 'string' } },
  });
  if (!options.email || !options.days) {
    throw new Error(
      'Usage: npm run subscription:grant -- --email <address> --days <count>',
    );
  }
  const dayCount = parseIntegerOption('days', options.days, {
    min: 0,
    max: 3650,
  });
  const expiresAt = await grantSubscription(database, options.email, dayCount);
  console.log(
    `The grant for ${options.email} expires at ${expiresAt.toISOString()}.`,
  );
});
