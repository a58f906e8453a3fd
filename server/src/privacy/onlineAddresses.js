import {
  buildAlternation,
  compilePattern,
  findRanges,
  foldText,
  WORD_END,
} from './patternMatching.js';

const { raw } = String;

// In "hola.de donde" and "kalt.es ist", a sentence starts after a missing space.
const SENTENCE_CONTINUATION = buildAlternation(`
  que donde quien cuant[oa]s? verdad cierto posible normal mal[oa] buen[oa]
  gibt regnet schneit tut war`);
const TOP_LEVEL_DOMAIN = `(?:${buildAlternation(`
  com net org edu gov info io app tv gg ly xyz dev eu uk ie ca au nz ch mx ar cl co
  example test`)}|(?!es (?:ist|una?|el|la) )(?:de|es)(?! ${SENTENCE_CONTINUATION}${WORD_END})|(?:at|me|us|be)(?! ))`;
const MAIL_PROVIDER = buildAlternation(
  'gmail googlemail hotmail outlook yahoo icloud gmx t-online',
);
const DOMAIN_LABEL = raw`[\p{L}\p{N}-]{1,63}`;
const SPELLED_DOT = ' (?:dot|punkt|punto) ';
const DOT = raw`(?: ?\. ?|${SPELLED_DOT})`;
const SPELLED_AT = raw`(?: ?@ ?| (?:at|arroba) | ?[(\[]at[)\]] ?)`;
const LOCAL_PART = raw`[\p{L}\p{N}][\p{L}\p{N}._%+'-]{0,63}`;

const URL_PATTERNS = [
  compilePattern(raw`(?:https?://|www\.)[\p{L}\p{N}]\S*`),
  compilePattern(raw`(?:${DOMAIN_LABEL}\.){1,4}${TOP_LEVEL_DOMAIN}(?:/\S*)?`),
];

const ACCOUNT_PATTERNS = [
  compilePattern(raw`${LOCAL_PART}@[\p{L}\p{N}][\p{L}\p{N}.-]{1,255}`),
  // "kim dot test at example dot com", "kim at gmail"
  compilePattern(
    `(?!(?:look|is|are) at )${LOCAL_PART}(?:${SPELLED_DOT}${DOMAIN_LABEL}){0,2}${SPELLED_AT}`,
    `(?:(?:${DOMAIN_LABEL}${DOT}){1,3}${TOP_LEVEL_DOMAIN}|${MAIL_PROVIDER})`,
  ),
  compilePattern(raw`@[\p{L}\p{N}_.]{2,64}`),
  // "my roblox username is kim_2018"
  compilePattern(
    raw`(?:my|meine?|mi) (?:\p{L}{1,12} )?`,
    '(?:user ?name|gamer ?tag|password|(?:be)?nutzername|passwort|(?:nombre de )?usuario|contrasena)',
    raw`(?: (?:on|for|bei|de|en) \p{L}{1,12})? (?:is|ist|es):? (?<value>\S{4,64})`,
  ),
];

export function containsUrl(text) {
  return findRanges(foldText(text), URL_PATTERNS).length > 0;
}

export function findOnlineAddresses(foldedText) {
  return findRanges(foldedText, [...URL_PATTERNS, ...ACCOUNT_PATTERNS]);
}
