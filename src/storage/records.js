import * as v from 'valibot';
import { AppError } from '../utils/appError';
import { splitIntoBatches } from '../utils/arrays';
import { migrateValue, STORAGE_VERSION } from './migrations';
import { RECORD_SCHEMAS } from './schemas';

// On Android, getMany and removeMany bind one SQL parameter per key, and the
// SQLite of Android 11 and earlier accepts at most 999.
const KEYS_PER_CALL = 500;

function getRecordKey(kind, id) {
  return `${kind}:${id}`;
}

function serializeRecord(kind, record) {
  return [
    getRecordKey(kind, record.id),
    JSON.stringify({ version: STORAGE_VERSION, value: record }),
  ];
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), value: v.unknown() }),
);

/** A corrupt record is skipped and stays in storage. A read error rejects. */
export async function readRecords(keyValueStorage, kind) {
  const allKeys = await keyValueStorage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(getRecordKey(kind, '')));
  const batches = await Promise.all(
    splitIntoBatches(keys, KEYS_PER_CALL).map(batchKeys =>
      keyValueStorage.getMany(batchKeys),
    ),
  );

  return batches
    .flatMap(jsonByKey => Object.values(jsonByKey))
    .map(json => v.safeParse(envelopeSchema, json))
    .filter(result => result.success)
    .map(result => migrateValue({ kind, ...result.output }))
    .filter(record => v.is(RECORD_SCHEMAS[kind], record));
}

export async function writeRecords(keyValueStorage, { cards, questions }) {
  const entries = [
    ...cards.map(card => serializeRecord('card', card)),
    ...questions.map(question => serializeRecord('question', question)),
  ];
  try {
    await keyValueStorage.setMany(Object.fromEntries(entries));
  } catch (error) {
    const message = `Writing ${entries.length} records failed`;
    throw new AppError('storage_failed', message, { cause: error });
  }
}

export async function removeCardRecords(keyValueStorage, cardIds) {
  const keys = cardIds.map(cardId => getRecordKey('card', cardId));
  for (const batchKeys of splitIntoBatches(keys, KEYS_PER_CALL)) {
    await keyValueStorage.removeMany(batchKeys);
  }
}
