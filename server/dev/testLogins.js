import { insertAccount } from '../src/accounts/accountQueries.js';
import { hashSecret } from '../src/accounts/secretHashing.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { grantSubscription } from '../src/subscriptions/subscriptions.js';

export const TEST_LOGINS = {
  freeEmail: 'free@wonderpip.test',
  paidEmail: 'paid@wonderpip.test',
  password: 'wonderpip-dev',
};

/** Creates the logins that are missing. Existing ones keep their cards. */
export async function seedTestLogins(databaseConfig) {
  await migrateDatabase(databaseConfig.url);
  const database = await connectDatabase(databaseConfig);
  const { freeEmail, paidEmail, password } = TEST_LOGINS;
  const passwordHash = await hashSecret(password);
  await insertAccount(database, { email: freeEmail, passwordHash });
  await insertAccount(database, { email: paidEmail, passwordHash });
  await grantSubscription(database, paidEmail, 365);
  await database.close();
}
