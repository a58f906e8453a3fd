import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

export function getCurrentTimestamp() {
  return new Date().toISOString();
}

export function getLocalDate(now) {
  return dayjs(now).format('YYYY-MM-DD');
}

// UTC ISO strings sort by code unit, and localeCompare is slow on Hermes.
export function compareTimestamps(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function formatDate(timestamp, language) {
  return dayjs(timestamp).locale(language).format('LL');
}

export function formatDateTime(timestamp, language) {
  return dayjs(timestamp).locale(language).format('lll');
}
