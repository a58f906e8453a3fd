import { getCountry, getLocales } from 'react-native-localize';

// The library's code for "Latin America" (419), which is not a country.
const LATIN_AMERICA_CODE = 'UN';

function getLanguageCodes() {
  return getLocales().map(({ languageCode }) => languageCode);
}

function getRegionCode() {
  const countryCode = getCountry();
  return countryCode === LATIN_AMERICA_CODE ? null : countryCode;
}

export const locale = { getLanguageCodes, getRegionCode };
