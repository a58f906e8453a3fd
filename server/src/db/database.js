import pg from 'pg';
import { ApiError } from '../errors.js';
import { computeSha256 } from '../hashing.js';

const CONNECTION_TIMEOUT_MS = 10_000;
// A host that fails without closing its sockets would otherwise hold every pooled connection.
const QUERY_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, transaction rollback, insufficient
// resources and operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

function throwTranslatedError(error) {
  // pg reports a lost socket or a timeout as a plain Error.
  if (
    !(error instanceof pg.DatabaseError) ||
    error.severity === 'FATAL' ||
    TRANSIENT_SQLSTATE.test(error.code)
  ) {
    throw new ApiError('service_unavailable', { cause: error });
  }
  // The account was deleted after its request was authenticated.
  if (error.constraint?.endsWith('_account_id_fkey')) {
    throw new ApiError('invalid_token');
  }
  throw error;
}

// PostgreSQL parses and plans a named statement once per connection.
function toPreparedStatement(text, values) {
  return { name: computeSha256(text), text, values };
}

function createQueryable(poolOrClient) {
  return {
    query: (statement, values) =>
      poolOrClient
        .query(values ? toPreparedStatement(statement, values) : statement)
        .catch(throwTranslatedError),
  };
}

async function runTransaction(pool, callback) {
  const client = await pool.connect().catch(throwTranslatedError);
  const transaction = createQueryable(client);
  try {
    await transaction.query('BEGIN');
    const result = await callback(transaction);
    await transaction.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}

// pg emits 'error' for a lost connection, and an event without a listener ends
// the process. Any affected query rejects too, and the pool reconnects.
function ignoreConnectionError() {}

/** Opens one connection outside the pool. The caller ends it. */
export async function connectClient(url) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  return client;
}

export async function connectDatabase({ url, poolSize }) {
  // The pool connects lazily, so a wrong url would not fail at start-up.
  const client = await connectClient(url);
  await client.end();

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    max: poolSize,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', poolClient =>
    poolClient.on('error', ignoreConnectionError),
  );
  return {
    ...createQueryable(pool),
    runTransaction: callback => runTransaction(pool, callback),
    close: () => pool.end(),
  };
}
