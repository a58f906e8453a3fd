const REPLACEMENTS = { en: 'the child', de: 'das Kind', es: 'el niño' };

// German has no entries: an article before a name ("die Luna") is common.
const ARTICLES = {
  en: ['the', 'a', 'an'],
  de: [],
  es: ['el', 'la', 'un', 'una', 'del', 'al'],
};
const NOUN_NAMES = {
  en: 'sky river ocean rain star rose daisy lily robin willow'.split(' '),
  de: [],
  es: 'luna sol mar luz cielo estrella rosa paloma aurora leon'.split(' '),
};
const NAME_PARTICLES = 'de del la los las el von van der the'.split(' ');
const NON_POSSESSIVE_WORDS = 'mars this his has was das des aus'.split(' ');

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const UNDECOMPOSABLE_LETTERS = { ß: 'ss', ø: 'o', ł: 'l', ı: 'i', đ: 'd' };
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

function foldWord(word) {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[ßøłıđ]/g, letter => UNDECOMPOSABLE_LETTERS[letter]);
}

function expandUmlauts(word) {
  return word.replace(/[äöü]/g, letter => UMLAUT_SPELLINGS[letter]);
}

/** "Anna-Jörg" gives anna, jorg, joerg, annajorg and annajoerg. */
function listNameSpellings(childName) {
  const words =
    childName.normalize('NFC').toLowerCase().match(WORD_PATTERN) ?? [];
  const names = words.filter(
    word => word.length > 1 && !NAME_PARTICLES.includes(word),
  );
  return [...names, words.join('')]
    .flatMap(name => [foldWord(name), foldWord(expandUmlauts(name))])
    .filter(spelling => spelling !== '');
}

/** Matches "Mias Zahn" and "mias tooth", but not "rivers" for River. */
function isPossessiveName(word, nameSpellings, language) {
  const stem = word.slice(0, -1);
  return (
    language !== 'es' &&
    word.endsWith('s') &&
    nameSpellings.includes(stem) &&
    !NOUN_NAMES[language].includes(stem) &&
    !NON_POSSESSIVE_WORDS.includes(word)
  );
}

export function redactChildName(question, childName, language) {
  const nameSpellings = listNameSpellings(childName);
  const replacement = REPLACEMENTS[language];
  let previousWord = '';

  const redactedText = question.replace(WORD_PATTERN, typedWord => {
    const word = foldWord(typedWord);
    const isNoun =
      NOUN_NAMES[language].includes(word) &&
      ARTICLES[language].includes(previousWord);
    const isName =
      nameSpellings.includes(word) ||
      isPossessiveName(word, nameSpellings, language);
    previousWord = word;
    return isName && !isNoun ? replacement : typedWord;
  });

  const repetitionPattern = new RegExp(
    `${replacement}(?:[ -]${replacement})+`,
    'g',
  );
  return redactedText.replace(repetitionPattern, replacement);
}
