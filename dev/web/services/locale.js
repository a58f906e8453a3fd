export const locale = {
  getLanguageCodes() {
    return navigator.languages.map(tag => new Intl.Locale(tag).language);
  },

  getRegionCode() {
    return new Intl.Locale(navigator.language).region ?? null;
  },
};
