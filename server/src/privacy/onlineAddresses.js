import {
  buildAlternation,
  compilePattern,
  findRanges,
  foldText,
} from './patternMatching.js';

const { raw } = String;

const TOP_LEVEL_DOMAIN = buildAlternation(`
  com net org edu gov info io app tv gg ly xyz dev eu uk ie ca au nz ch mx ar cl co
  example test`);

// These also start a sentence after a missing space: "hola.de donde viene".
const WORD_LIKE_DOMAIN = '(?:de|es|at|me|us|be)';
const SENTENCE_START = `(?:${[
  'de (?:que|donde|quien|cuant[oa]s?|verdad)',
  'es (?:ist|gibt|regnet|schneit|tut|war|verdad|cierto|posible|normal|malo|una?|el|la)',
  '(?:at|me|us|be) [a-z]{1,20}',
].join('|')})`;

const MAIL_PROVIDER = buildAlternation(
  'gmail googlemail hotmail outlook yahoo icloud gmx t-online',
);
const DOMAIN_LABEL = raw`[\w-]{1,63}`;
const SPELLED_DOT = ' (?:dot|punkt|punto) ';
const DOT = raw`(?: ?\. ?|${SPELLED_DOT})`;
const SPELLED_AT = raw`(?: ?@ ?| (?:at|arroba) | ?[(\[]at[)\]] ?)`;
const LOCAL_PART = raw`\w[\w.%+'-]{0,63}`;

const URL_PATTERNS = [
  compilePattern(raw`(?:https?://|www\.)\w\S*`),
  compilePattern(
    raw`(?:${DOMAIN_LABEL}\.){1,4}(?:${TOP_LEVEL_DOMAIN}|(?!${SENTENCE_START}\b)${WORD_LIKE_DOMAIN})(?:/\S*)?`,
  ),
];

const ACCOUNT_PATTERNS = [
  compilePattern(raw`${LOCAL_PART}@\w[\w.-]{1,255}`),
  // "kim dot test at example dot com", "kim at gmail"
  compilePattern(
    `(?!(?:look|is|are) at )${LOCAL_PART}(?:${SPELLED_DOT}${DOMAIN_LABEL}){0,2}${SPELLED_AT}`,
    `(?:(?:${DOMAIN_LABEL}${DOT}){1,3}(?:${TOP_LEVEL_DOMAIN}|${WORD_LIKE_DOMAIN})|${MAIL_PROVIDER})`,
  ),
  // "my email is kim t at example dot com"
  compilePattern(
    `(?:e-?mail|mail|correo)(?: address)? (?:is|ist|es) (?<value>${LOCAL_PART}(?: ${LOCAL_PART}){1,2})${SPELLED_AT}${DOMAIN_LABEL}`,
  ),
  compilePattern(raw`@[\w.]{2,64}`),
  // "my roblox username is kim_2018"
  compilePattern(
    raw`(?:my|meine?|mi) (?:[a-z]{1,12} )?`,
    '(?:user ?name|gamer ?tag|password|(?:be)?nutzername|passwort|(?:nombre de )?usuario|contrasena)',
    raw`(?: (?:on|for|bei|de|en) [a-z]{1,12})? (?:is|ist|es):? (?<value>\S{4,64})`,
  ),
];

export function containsUrl(text) {
  return findRanges(foldText(text), URL_PATTERNS).length > 0;
}

export function findOnlineAddresses(foldedText) {
  return findRanges(foldedText, [...URL_PATTERNS, ...ACCOUNT_PATTERNS]);
}
