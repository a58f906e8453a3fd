import { LANGUAGES } from '../ai/languages.js';
import {
  buildAlternation,
  compilePattern,
  findRanges,
  foldText,
} from './patternMatching.js';
import { CONTENT_WORD, PROPER_NAME } from './stopWords.js';
import {
  ADDRESS_REMAINDER,
  AMBIGUOUS_GERMAN_STREET,
  AMBIGUOUS_SPANISH_STREET,
  GERMAN_STREET,
  HOUSE_NUMBER,
  SPANISH_STREET,
} from './streetAddresses.js';

const { raw } = String;

function listCountryNames(language) {
  const displayNames = new Intl.DisplayNames(language, {
    type: 'region',
    fallback: 'none',
  });
  // Intl does not enumerate region codes.
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  return letters
    .flatMap(first => letters.map(second => displayNames.of(first + second)))
    .filter(name => name && /^[\p{L} ]+$/u.test(name))
    .map(foldText);
}

// These identify no child, and an answer often depends on them.
const BROAD_LOCATION = `(?:${[
  ...LANGUAGES.flatMap(listCountryNames),
  buildAlternation(`
    england scotland wales britain uk usa america europe africa asia earth mars
    planet space home town towns cities houses flats water land peace two
    schottland amerika europa afrika asien meer strand wald see fluss dorf haus hause
    hausern weltall erdgeschoss heim zwei
    inglaterra escocia marte casas? pueblo ciudad paz dos`),
].join('|')})`;
export const NOT_BROAD = raw`(?!${BROAD_LOCATION}\b)`;

// "can we live on Venus" and "hay algo vivo en Venus" state no residence.
const NON_STATEMENT_PREFIX = buildAlternation(`
  can can'?t could do don'?t will would should if wenn warum ser algo alguien esta
  sigue animal`);

const RESIDENCE_STATEMENT = raw`(?<!\b${NON_STATEMENT_PREFIX} )(?:${[
  '(?:i|we|\\d\\d? and) (?:live? (?:at|on|in|near)|moved to)',
  '(?:my|our) (?:house|home|flat) is(?: at| on| in|(?= number))',
  "(?:i am|i'?m|i come) from",
  '(?:my|our) (?:home )?(?:add?ress?|post ?code|zip(?: ?code)?)(?: is|:)',
  '(?:my|our) (?:street|road|town|village|school) is called',
  '(?:ich wohne?|und wohne|wir wohnen)(?: in| im| am| an| auf| bei)?',
  '(?:ich lebe|wir leben|unser haus steht) (?:in|im|am|an|auf|bei)',
  'ich (?:komme|bin) aus',
  '(?:meine|unsere) (?:add?resse|postleitzahl|plz)(?: ist| lautet|:)(?: in| im| am| an| auf)?',
  '(?:meine|unsere) (?:strass?e|schule|kita) heiss?t',
  '(?:[vb]i[vb]o|vivimos|mi casa (?:esta|queda)) en|soy de',
  '(?:mi|nuestra) (?:direccion|codigo postal)(?: es|:)',
  '(?:mi|nuestra) (?:calle|pueblo|cole|colegio|escuela) se llama',
].join('|')})`;

const RESIDENCE_PATTERNS = [
  // "i live in testville", "i live at 9 orchard view"
  `(?<value>(?:${HOUSE_NUMBER},? (?:the )?)?${NOT_BROAD}${PROPER_NAME}${ADDRESS_REMAINDER})`,
  // "my zip code is 12345"
  raw`(?<value>\d{5}${ADDRESS_REMAINDER})`,
  // After an article, "in der Stadt" is no address, but "an der Mühle 7" is.
  `(?:de[mnr]|la|el) (?<value>${PROPER_NAME},? ${HOUSE_NUMBER}${ADDRESS_REMAINDER})`,
  `de[mr] (?<value>(?:${GERMAN_STREET}|${AMBIGUOUS_GERMAN_STREET})${ADDRESS_REMAINDER})`,
  `(?:la|el) (?<value>(?:${SPANISH_STREET}|${AMBIGUOUS_SPANISH_STREET})${ADDRESS_REMAINDER})`,
].map(source => compilePattern(`${RESIDENCE_STATEMENT} ${source}`));

const SCHOOL_DESCRIPTION = buildAlternation(`
  primary elementary middle high secondary big nursery boarding summer
  andando caminando temprano primaria`);
const SCHOOL_NAME = raw`(?!${SCHOOL_DESCRIPTION}\b)${PROPER_NAME}`;

const SCHOOL_PATTERNS = [
  `i go to (?<value>${SCHOOL_NAME}) (?:school|primary|elementary|academy)`,
  `ich gehe? (?:auf|in) (?:die|das) (?!grundschule)(?<value>(?:(?:${CONTENT_WORD} ){1,3}|[a-z-]{2,40})(?:schule|grundschule|gymnasium))`,
  `ich gehe? (?:auf|in) (?:die|das) (?:grundschule|gymnasium) (?:am )?(?<value>${SCHOOL_NAME})`,
  `(?:voy al?|estudio en)(?: el| la)? (?:colegio|cole|escuela|instituto|ceip) (?<value>${SCHOOL_NAME})`,
].map(source => compilePattern(source));

/** Finds where a child says that they live or go to school. */
export function findStatedLocations(foldedText) {
  return findRanges(foldedText, [...RESIDENCE_PATTERNS, ...SCHOOL_PATTERNS]);
}
