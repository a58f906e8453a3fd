import { GIVEN_NAMES } from './givenNames.js';
import {
  buildAlternation,
  compilePattern,
  findRanges,
  WORD_END,
  WORD_START,
} from './patternMatching.js';
import { CONTENT_WORD, NAME_PARTICLE, RELATIVE_WORDS } from './stopWords.js';

const { raw } = String;

// The app has already replaced the child's given name, but not the surname.
const CHILD_PLACEHOLDER = '(?:the child|das kind|el nino)';

// "my name is hard to spell", "wenn ich heiße Suppe esse"
const NON_NAME_WORD = buildAlternation(`
  long longer short shorter hard easy difficult different weird funny silly boring
  rare common popular special important pronounced backwards
  lang kurz schwer selten komisch suppe milch schokolade sachen getranke luft ohren
  hande fuße largo corto raro dificil comun diferente asi igual`);
const NAME_START = `(?!${NON_NAME_WORD}${WORD_END})(?:${CONTENT_WORD}|will|may|can|al)`;
const NAME_REMAINDER = raw`(?:(?:(?<= \p{L}| mrs?| ms)\.)? (?:${NAME_PARTICLE})?${CONTENT_WORD}){0,3}`;
const SURNAME = `(?:${NAME_PARTICLE})?${CONTENT_WORD}${NAME_REMAINDER}`;

const RELATIVE = raw`(?:\p{L}{1,10} )?${buildAlternation(RELATIVE_WORDS)}`;
const EXPLICIT_INTRODUCTION = `(?:${[
  `m[yi] (?:${RELATIVE}(?:'?s)? )?(?:(?:full|real|whole|first|middle|last|second|family) ?|sur|nick)?(?:name|naem|nam)(?: is| iz|'?s|(?=:))`,
  `(?:i am|i'?m|my ${RELATIVE} is) (?:called|named)`,
  `(?<!${WORD_START}(?:wenn|darf|kann|soll|mag|habe|bekomme) )ich hei(?:ß|ss?)e?`,
  'mein (?:(?:voller|ganzer|richtiger) )?(?:vor|nach|familien|spitz)?nah?me(?: ist?| lautet|(?=:))',
  `meine? ${RELATIVE} hei(?:ß|ss?)t`,
  'mit nachnamen(?: hei(?:ß|ss?)e ich)?',
  'me (?:llamo|yamo|apellido)',
  'mis? (?:nombre(?: completo)?|apellidos?)(?: es| son|(?=:))',
  `mi ${RELATIVE} se llama`,
].join('|')}):?`;

// These introduce a state or a nationality more often than a name.
const AMBIGUOUS_INTRODUCTION =
  "(?:i am|i'?m|this is|it'?s me|(?:ich bin|hier ist|hier spricht)(?: der| die)?|soy)";

const NAME_PATTERNS = [
  compilePattern(
    `${EXPLICIT_INTRODUCTION} ["'“„«]?(?<value>${NAME_START}${NAME_REMAINDER})`,
  ),
  compilePattern(
    `(?:${EXPLICIT_INTRODUCTION}|${AMBIGUOUS_INTRODUCTION})(?: ${CHILD_PLACEHOLDER}){1,2} (?<value>${SURNAME})`,
  ),
  compilePattern(
    raw`${AMBIGUOUS_INTRODUCTION} (?<value>(?=${buildAlternation(GIVEN_NAMES)}${WORD_END})${SURNAME})`,
  ),
];

const POSSIBLE_NAME_PATTERN = compilePattern(
  `${AMBIGUOUS_INTRODUCTION} (?<value>${NAME_START}${NAME_REMAINDER})`,
);
const CAPITALIZED_FULL_NAME_PATTERN =
  /^\p{Lu}\p{Ll}\S* (?:\p{Ll}{2,3} ){0,2}\p{Lu}/u;
const GROUP_MEMBERSHIP_PATTERN =
  /\b(?:american|african|british|irish|korean|asian|indian|canadian|catholic|orthodox|fan)\b/i;

function isCapitalizedFullName(phrase) {
  return (
    CAPITALIZED_FULL_NAME_PATTERN.test(phrase) &&
    !GROUP_MEMBERSHIP_PATTERN.test(phrase)
  );
}

export function findPersonNames(foldedText, text) {
  return [
    ...findRanges(foldedText, NAME_PATTERNS),
    ...findRanges(foldedText, [POSSIBLE_NAME_PATTERN]).filter(range =>
      isCapitalizedFullName(text.slice(...range)),
    ),
  ];
}
