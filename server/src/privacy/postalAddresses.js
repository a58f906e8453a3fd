import {
  buildAlternation,
  compilePattern,
  findRanges,
  WORD_END,
  WORD_START,
} from './patternMatching.js';
import { BROAD_LOCATION, PUBLIC_STREET_NAME } from './publicLocations.js';
import { CONTENT_WORD, NAME_PARTICLE } from './stopWords.js';

const { raw } = String;

const UNIT = buildAlternation(`
  k?m miles? (?:kilo)?met(?:er|re|ro)[ns]? foot feet mph lanes? way years? minutes?
  hours? longest biggest busiest (?:licht)?jahren? minuten stunden millionen
  milliarden anos minutos horas carriles veces`);
const NUMBER = raw`\d{1,6}(?:[a-z]|st|nd|rd|th)?(?:[-/]\d{1,4})?${WORD_END}(?![.,]\d{3}\b| ${UNIT}${WORD_END})`;
const NUMBER_LABEL = raw`(?:(?:number|nummer|numero|num|nr|no?)\.? ?|# ?)`;
const HOUSE_NUMBER = `${NUMBER_LABEL}?${NUMBER}`;
const PROPER_NAME = raw`(?:st\. |${NAME_PARTICLE})?${CONTENT_WORD}(?: (?:${NAME_PARTICLE})?${CONTENT_WORD}){0,3}`;
const UK_POSTCODE = raw`[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}`;

// The house number, flat, town and postcode that can follow a street.
const ADDRESS_REMAINDER = raw`(?:,? ${UK_POSTCODE}|[,.]? ${HOUSE_NUMBER}|,? (?:in |en |${NAME_PARTICLE})?${CONTENT_WORD}){0,6}`;

const ENGLISH_STREET_TYPE = buildAlternation(
  'street streat road rd avenue ave lane boulevard blvd crescent terrace st(?!\\.?\\s(?:patrick|george|valentine))',
);
const AMBIGUOUS_ENGLISH_STREET_TYPE = buildAlternation(
  'drive dr close court ct place way gardens grove mews',
);
const GERMAN_STREET_TYPE = raw`(?:stra(?:ß|ss?)e|str\.?|gasse|allee)`;
const AMBIGUOUS_GERMAN_STREET_TYPE = '(?:weg|platz|damm|ufer)';
const SPANISH_STREET_TYPE = raw`(?:(?:calle|avenida|avda\.?|av\.?|pasaje|calzada) |c/ ?)(?:(?:el|l[oa]s?) )?`;
const AMBIGUOUS_SPANISH_STREET_TYPE = '(?:plaza|paseo|camino|carretera|ronda) ';
const GERMAN_STREET_PREFIX = raw`(?:\p{L}[\p{L}-]{1,40}|(?=\p{L}{2,30}e[nr]? )${CONTENT_WORD} )`;
const NOT_PUBLIC = `(?!${PUBLIC_STREET_NAME}(?:${WORD_END}|stra|weg|platz))`;
// In "hat ein Bolzplatz 2 Tore", the number counts the word after it.
const NOT_COUNTING = `(?! ${CONTENT_WORD})`;

// A street with a house number is an address wherever it appears.
const NUMBERED_STREETS = [
  `${HOUSE_NUMBER},? ${NOT_PUBLIC}${PROPER_NAME} ${ENGLISH_STREET_TYPE}`,
  raw`${HOUSE_NUMBER} ${NOT_PUBLIC}${CONTENT_WORD}(?<!s|decimal) ${AMBIGUOUS_ENGLISH_STREET_TYPE}(?! (?:to|a|the) )`,
  `${NOT_PUBLIC}${GERMAN_STREET_PREFIX}${GERMAN_STREET_TYPE} ?${HOUSE_NUMBER}`,
  `${NOT_PUBLIC}${GERMAN_STREET_PREFIX}${AMBIGUOUS_GERMAN_STREET_TYPE} ${HOUSE_NUMBER}${NOT_COUNTING}`,
  `${SPANISH_STREET_TYPE}${NOT_PUBLIC}(?:${NUMBER} )?(?:${PROPER_NAME}|${NUMBER}),? ${HOUSE_NUMBER}`,
  `${AMBIGUOUS_SPANISH_STREET_TYPE}${PROPER_NAME},? ${HOUSE_NUMBER}${NOT_COUNTING}`,
];

// "can we live on Venus" and "hay algo vivo en Venus" state no residence.
const NON_RESIDENCE_PREFIX = buildAlternation(`
  can can'?t could do don'?t will would should if wenn warum ser algo alguien esta
  sigue animal`);
const RESIDENCE_STATEMENT = `(?<!${WORD_START}${NON_RESIDENCE_PREFIX} )(?:${[
  '(?:(?:i|we|and) (?:live?|moved)|(?:my|our) (?:house|home|flat) is) (?:at|on|in|near|to(?<=moved to))',
  "(?:i am|i'?m|i come) from",
  '(?:(?:ich|und) (?:wohne?|lebe)|wir (?:wohnen|leben)|unser haus (?:ist|steht))(?: in| im| am| an| auf| bei)?',
  'ich (?:komme|bin) aus',
  '(?:[vb]i[vb]o|vivimos|mi casa (?:esta|queda)) en',
  '(?:my|our) (?:home )?(?:add?ress?|post ?code|zip(?: ?code)?)(?: is|:)',
  '(?:my|our) (?:street|road|town|village|school) is called',
  '(?:meine|unsere) (?:(?:add?resse|postleitzahl|plz)(?: ist| lautet|:)|(?:stra(?:ß|ss)e|schule|kita) hei(?:ß|ss)t)',
  '(?:mi|nuestra) (?:(?:direccion|codigo postal)(?: es|:)|(?:calle|pueblo|cole|colegio|escuela) se llama)',
].join('|')}) `;

// After an article, "in der Stadt" and "en la playa" are not addresses.
const RESIDENCES = [
  `(?<value>(?!${BROAD_LOCATION}${WORD_END})(?:${UK_POSTCODE}|${PROPER_NAME}|${HOUSE_NUMBER},? (?:the )?(?!${BROAD_LOCATION}${WORD_END})${CONTENT_WORD}|\\d{5})${ADDRESS_REMAINDER})`,
  `(?:der|dem|den|la|el) (?<value>${PROPER_NAME},? ${HOUSE_NUMBER}${ADDRESS_REMAINDER})`,
  `(?:der|dem) (?<value>${NOT_PUBLIC}${GERMAN_STREET_PREFIX}(?:${GERMAN_STREET_TYPE}|${AMBIGUOUS_GERMAN_STREET_TYPE})${ADDRESS_REMAINDER})`,
  `(?:la|el) (?<value>(?:${SPANISH_STREET_TYPE}|${AMBIGUOUS_SPANISH_STREET_TYPE}|colonia |barrio )${PROPER_NAME}${ADDRESS_REMAINDER})`,
];

const GENERIC_SCHOOL_WORD = buildAlternation(
  'primary elementary middle high secondary big nursery boarding summer andando caminando temprano',
);
const SCHOOL_STATEMENTS = [
  `i go to (?!${GENERIC_SCHOOL_WORD} )(?<value>${PROPER_NAME}) (?:school|primary|elementary|academy)`,
  `ich gehe? (?:auf|in) (?:die|das) (?!grundschule)(?<value>(?:${PROPER_NAME} |\\p{L}[\\p{L}-]{2,40})(?:schule|grundschule|gymnasium))`,
  `ich gehe? (?:auf|in) (?:die|das) (?:grundschule|gymnasium) (?:am )?(?<value>${PROPER_NAME})`,
  `(?:voy al?|estudio en)(?: el| la)? (?:colegio|cole|escuela|instituto|ceip) (?!${GENERIC_SCHOOL_WORD})(?<value>${PROPER_NAME})`,
];

const ADDRESS_PATTERNS = [
  ...NUMBERED_STREETS.map(street => street + WORD_END + ADDRESS_REMAINDER),
  ...RESIDENCES.map(residence => RESIDENCE_STATEMENT + residence),
  ...SCHOOL_STATEMENTS,
  UK_POSTCODE,
].map(source => compilePattern(source));

export function findPostalAddresses(foldedText) {
  return findRanges(foldedText, ADDRESS_PATTERNS);
}
