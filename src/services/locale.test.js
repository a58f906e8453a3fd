import { getCountry, getLocales } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: jest.fn(),
}));

it('lists language codes in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ca', languageTag: 'ca-ES' },
    { languageCode: 'es', languageTag: 'es-ES' },
  ]);

  expect(locale.getLanguageCodes()).toEqual(['ca', 'es']);
});

it.each([
  ['AT', 'AT'],
  ['UN', null],
])('maps the country %s to the region %s', (countryCode, expected) => {
  getCountry.mockReturnValue(countryCode);

  expect(locale.getRegionCode()).toBe(expected);
});
