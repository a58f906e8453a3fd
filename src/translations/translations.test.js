import { i18n } from '.';

function listEntries(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        listEntries(child, `${key}.${name}`),
      );
}

function getPlaceholdersByKey(language) {
  const entries = listEntries(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );
}

it.each(['de', 'es'])('gives %s the keys and placeholders of en', language => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it.each(['$t(ask.title)', '{{childName}}', "O'Neil & <Co>", '$&'])(
  'shows the name %s as typed',
  childName => {
    expect(i18n.t('home.greeting', { childName })).toBe(`Hello, ${childName}!`);
  },
);
