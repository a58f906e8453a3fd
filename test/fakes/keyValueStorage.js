// On Android 11 and earlier, SQLite binds at most this many parameters.
const MAX_KEY_COUNT = 999;

function validateKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`too many SQL variables: keys.length is ${keys.length}`);
  }
  return keys;
}

export function createFakeKeyValueStorage() {
  const valuesByKey = new Map();

  function getValue(key) {
    return valuesByKey.get(key) ?? null;
  }

  return {
    getItem: jest.fn(async key => getValue(key)),
    setItem: jest.fn(async (key, value) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      valuesByKey.delete(key);
    }),
    getAllKeys: jest.fn(async () => [...valuesByKey.keys()]),
    getMany: jest.fn(async keys =>
      Object.fromEntries(
        validateKeyCount(keys).map(key => [key, getValue(key)]),
      ),
    ),
    setMany: jest.fn(async entries => {
      for (const [key, value] of Object.entries(entries)) {
        valuesByKey.set(key, value);
      }
    }),
    removeMany: jest.fn(async keys => {
      validateKeyCount(keys).forEach(key => valuesByKey.delete(key));
    }),
  };
}
