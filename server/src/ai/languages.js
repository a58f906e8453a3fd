export const LANGUAGES = ['en', 'de', 'es'];
