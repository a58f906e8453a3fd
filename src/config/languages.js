export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español' };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';
