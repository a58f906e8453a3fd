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

// An emoji's variation selector is a mark too, so a word starts with a letter.
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;
// A word, a separator and the next word, unless that is a possessive s.
const WORD_PAIR_PATTERN = /(\p{L}+)([ .'’-])(?!s\b)(?=(\p{L}+))/gu;
// Shorter words would turn "am I" into Ami and "is a" into Isa.
const MIN_SPACED_PART_LENGTH = 3;
const UNDECOMPOSABLE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
};
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

// \p{Lm} holds the apostrophes that count as letters, as in Kaʻiulani.
function foldWord(word) {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Lm}]/gu, '')
    .replace(/[ßæœøłıđ]/g, letter => UNDECOMPOSABLE_LETTERS[letter]);
}

/** "Jörg" gives jorg and joerg. */
function listWordSpellings(word) {
  const expandedWord = word
    .toLowerCase()
    .replace(/[äöü]/g, letter => UMLAUT_SPELLINGS[letter]);
  return [foldWord(word), foldWord(expandedWord)];
}

/** "Anna-Lena" gives anna, lena and annalena. A lone initial gives nothing. */
function listNameSpellings(childName) {
  const words = childName.match(WORD_PATTERN) ?? [];
  const names = words.filter(word => !NAME_PARTICLES.includes(foldWord(word)));
  return [...names, words.join('')]
    .flatMap(listWordSpellings)
    .filter(spelling => !/^[a-z]?$/.test(spelling));
}

/** Matches "Mias Zahn" and "mias tooth", but not "rivers" for River. */
function isPossessiveName(spelling, nameSpellings, language) {
  const stem = spelling.slice(0, -1);
  return (
    language !== 'es' &&
    spelling.endsWith('s') &&
    nameSpellings.includes(stem) &&
    !NOUN_NAMES[language].includes(stem) &&
    !NON_POSSESSIVE_WORDS.includes(spelling)
  );
}

function createNameMatcher(childName, language) {
  const nameSpellings = listNameSpellings(childName);
  return word =>
    listWordSpellings(word).some(
      spelling =>
        nameSpellings.includes(spelling) ||
        isPossessiveName(spelling, nameSpellings, language),
    );
}

/** Turns "mary jane", "A.J" and "D’Arcy" into one word, if that is the name. */
function joinSplitNames(question, isName) {
  return question.replace(
    WORD_PAIR_PATTERN,
    (match, word, separator, nextWord) => {
      const canJoin =
        separator !== ' ' ||
        Math.min(word.length, nextWord.length) >= MIN_SPACED_PART_LENGTH;
      return canJoin && isName(word + nextWord) ? word : match;
    },
  );
}

function replaceNames(question, isName, language) {
  let followsArticle = false;

  return question.replace(WORD_PATTERN, (word, index) => {
    const spelling = foldWord(word);
    const isNoun = followsArticle && NOUN_NAMES[language].includes(spelling);
    followsArticle =
      ARTICLES[language].includes(spelling) &&
      question[index + word.length] === ' ';
    return isName(word) && !isNoun ? REPLACEMENTS[language] : word;
  });
}

export function redactChildName(question, childName, language) {
  const isName = createNameMatcher(childName, language);
  const replacement = REPLACEMENTS[language];
  const repetitionPattern = new RegExp(
    `${replacement}(?:[ -]${replacement})+`,
    'g',
  );
  const joinedQuestion = joinSplitNames(question, isName);
  return replaceNames(joinedQuestion, isName, language).replace(
    repetitionPattern,
    replacement,
  );
}
