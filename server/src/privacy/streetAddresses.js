import {
  buildAlternation,
  compilePattern,
  findRanges,
} from './patternMatching.js';
import { CONTENT_WORD, NAME_PARTICLE, PROPER_NAME } from './stopWords.js';

const { raw } = String;

// Streets that children ask about, and compounds that only look like streets.
const PUBLIC_STREET_NAME = buildAlternation(`
  downing baker pennsylvania privet sesame evergreen wall abbey pudding silk roman
  milch seiden sesam wasser einbahn land bundes liguster schul(?=weg) heim ruck rad
  wander brems um fuss?ball sport spiel tennis park(?=platz) sesamo`);
const NOT_PUBLIC = raw`(?!${PUBLIC_STREET_NAME}(?:\b|stra|weg|platz))`;

// "a 4 lane road", "die Hauptstraße 100 Meter"
const MEASURE_WORD = buildAlternation(`
  k?m miles? (?:kilo)?met(?:er|re|ro)[ns]? foot feet mph lanes? way years? minutes?
  hours? longest biggest busiest best good cool fun easy (?:licht)?jahren? minuten
  stunden millionen milliarden anos minutos horas carriles veces`);
const NUMBER = raw`\d{1,6}(?:[a-z]|st|nd|rd|th)?(?:[-/]\d{1,4})?\b(?![.,]\d{3}\b| ${MEASURE_WORD}\b)`;
const NUMBER_LABEL = raw`(?:(?:number|nummer|numero|num|nr|no?)\.? ?|# ?)`;
export const HOUSE_NUMBER = `${NUMBER_LABEL}?${NUMBER}`;
const UK_POSTCODE = raw`[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}`;

/** The house number, flat, town and postcode that can follow a street. */
export const ADDRESS_REMAINDER = raw`(?:\. ${HOUSE_NUMBER}|,? (?:in |en |${NAME_PARTICLE})?(?:${UK_POSTCODE}|${HOUSE_NUMBER}|${CONTENT_WORD})){0,6}`;

// The ambiguous street types are also everyday nouns, so they need more context.
const ENGLISH_STREET = `${NOT_PUBLIC}(?:(?:${CONTENT_WORD} )?${NUMBER}|${PROPER_NAME}) (?:stre[ea]t|st|road|rd|avenue|ave|lane|boulevard|blvd|crescent|terrace)`;
const AMBIGUOUS_ENGLISH_STREET = `${NOT_PUBLIC}${CONTENT_WORD}(?<!s|decimal) (?:drive|dr|close|court|ct|place|way|gardens|grove|mews)`;

// "Muster" in "Musterstraße", or "Berliner " in "Berliner Straße"
const GERMAN_STREET_NAME = `${NOT_PUBLIC}(?:[a-z][a-z-]{1,40}|${CONTENT_WORD}(?<=e[nr]?) )`;
export const GERMAN_STREET = raw`${GERMAN_STREET_NAME}(?:strass?e|str\.?|gasse|allee)`;
export const AMBIGUOUS_GERMAN_STREET = `${GERMAN_STREET_NAME}(?:weg|platz|damm|ufer)`;

export const SPANISH_STREET = raw`(?:(?:calle|avenida|avda\.?|av\.?|pasaje|calzada) |c/ ?)(?:el |l[oa]s? )?${NOT_PUBLIC}(?:(?:${NUMBER} )?${PROPER_NAME}|${NUMBER})`;
export const AMBIGUOUS_SPANISH_STREET = `(?:plaza|paseo|camino|carretera|ronda|colonia|barrio) ${PROPER_NAME}`;

// In "hat ein Bolzplatz 2 Tore", the number counts the word after it.
const FINAL_HOUSE_NUMBER = `${HOUSE_NUMBER}(?! ${CONTENT_WORD})`;

const STREET_ADDRESS_PATTERNS = [
  `${HOUSE_NUMBER},? ${ENGLISH_STREET}`,
  `${HOUSE_NUMBER} ${AMBIGUOUS_ENGLISH_STREET}(?! (?:to|of|a|the) )`,
  `${GERMAN_STREET} ?${HOUSE_NUMBER}`,
  `${AMBIGUOUS_GERMAN_STREET} ${FINAL_HOUSE_NUMBER}`,
  `${SPANISH_STREET},? ${HOUSE_NUMBER}`,
  `${AMBIGUOUS_SPANISH_STREET},? ${FINAL_HOUSE_NUMBER}`,
  UK_POSTCODE,
].map(source => compilePattern(raw`${source}\b${ADDRESS_REMAINDER}`));

/** Finds each street with a house number, whatever the words before it. */
export function findStreetAddresses(foldedText) {
  return findRanges(foldedText, STREET_ADDRESS_PATTERNS);
}
