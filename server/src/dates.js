export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the current UTC date plus dayOffset days, as YYYY-MM-DD. */
export function getUtcDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}
