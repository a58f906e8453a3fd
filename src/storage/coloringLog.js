import * as v from 'valibot';

const POINT_PATTERN = '-?[\\d.]+ -?[\\d.]+';
const PATH_DATA_PATTERN = new RegExp(
  `^M${POINT_PATTERN}(?:Q${POINT_PATTERN} ${POINT_PATTERN})*L${POINT_PATTERN}$`,
);

const id = v.string();
const color = v.pipe(v.string(), v.hexColor());
const origin = v.object({ x: v.number(), y: v.number() });

/** An entry is an operation, or an `undo` with the id of the operation that it removes. */
const entrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({
      type: v.literal('stroke'),
      id,
      color,
      origin,
      width: v.number(),
      isClipped: v.boolean(),
      pathData: v.pipe(v.string(), v.regex(PATH_DATA_PATTERN)),
    }),
    v.object({ type: v.literal('fill'), id, color, origin }),
    v.object({ type: v.picklist(['clear', 'undo']), id }),
  ]),
);

function getLogFileName(cardId) {
  return `${cardId}.coloring.jsonl`;
}

/** Each entry starts with the line break, so an interrupted append cannot corrupt the next one. */
export function appendLogEntries(fileStorage, cardId, entries) {
  const lines = entries.map(entry => `\n${JSON.stringify(entry)}`);
  return fileStorage.appendFile(getLogFileName(cardId), lines.join(''));
}

/** Skips corrupt lines and entries that a retry repeated. Rejects on a read error. */
export async function readOperations(fileStorage, cardId) {
  const fileName = getLogFileName(cardId);
  if (!(await fileStorage.hasFile(fileName))) {
    return [];
  }
  // Entries are ASCII. The UTF-8 decoder of react-native-fs is slow, and rejects
  // the whole file for one invalid byte.
  const entries = (await fileStorage.readFile(fileName, 'ascii'))
    .split('\n')
    .map(line => v.safeParse(entrySchema, line))
    .filter(result => result.success)
    .map(result => result.output);

  const operationsById = new Map();
  for (const entry of entries) {
    if (entry.type === 'undo') {
      operationsById.delete(entry.id);
    } else {
      operationsById.set(entry.id, entry);
    }
  }
  return [...operationsById.values()];
}
