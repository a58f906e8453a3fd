import { GIVEN_NAME } from './givenNames.js';
import {
  buildAlternation,
  compilePattern,
  findRanges,
} from './patternMatching.js';
import { NOT_BROAD } from './statedLocations.js';
import { CONTENT_WORD, PROPER_NAME, RELATIVE } from './stopWords.js';

const { raw } = String;

// The app has already replaced the child's given name, but not the surname.
const CHILD_PLACEHOLDER = '(?:the child|das kind|el nino)';

// "my name is hard to spell", "my name is Irish"
const NAME_DESCRIPTION = buildAlternation(`
  long longer short shorter hard easy difficult different weird funny silly boring
  rare common popular special important pronounced backwards first last english
  german spanish french italian irish welsh greek latin arabic chinese japanese
  lang kurz schwer selten komisch largo corto raro dificil comun diferente asi igual`);
const STOP_WORD_NAME = '(?:will|may|can|al|tia|sage|su)';
const FULL_NAME = raw`(?!${NAME_DESCRIPTION}\b)(?:${PROPER_NAME}|${STOP_WORD_NAME}(?: ${PROPER_NAME})?)`;
const COMMON_FULL_NAME = raw`(?=${GIVEN_NAME}\b(?!'))${FULL_NAME}`;

const DESCRIBED_RELATIVE = `(?:[a-z]{1,10} )?${RELATIVE}`;
const ENGLISH_NAME_NOUN =
  '(?:(?:full|real|whole|first|middle|last|second|family) ?|sur|nick)?(?:name|naem|nam)';
const GERMAN_NAME_NOUN =
  '(?:voller |ganzer |richtiger |vor|nach|familien|spitz)?nah?me';

// After a verb or "wenn", "ich heiße" continues "... hot soup".
const GERMAN_ADJECTIVE_PREFIX = buildAlternation(
  'wenn darf kann soll muss mag habe? bekomme kriege esse trinke',
);

const EXPLICIT_INTRODUCTION = `(?:${[
  `m[yi] (?:${DESCRIBED_RELATIVE}(?:'?s)? )?${ENGLISH_NAME_NOUN}(?: i[sz]|'?s|:)`,
  `(?:i am|i'?m|my ${DESCRIBED_RELATIVE} is) (?:called|named)`,
  raw`(?<!\b${GERMAN_ADJECTIVE_PREFIX} )ich heiss?e?`,
  raw`(?:\d\d?|jahre|alt) und heiss?e?`,
  `mein ${GERMAN_NAME_NOUN}(?: ist?| lautet|:)`,
  `meine? ${DESCRIBED_RELATIVE} heiss?t`,
  '(?<=^ |[.!?] )(?:name|nombre):',
  'mit nachnamen(?: heiss?e ich)?',
  'me ?(?:llamo|yamo|apellido)',
  'mis? (?:nombre(?: completo)?|apellidos?)(?: es| son|:)',
  `mi ${DESCRIBED_RELATIVE} se llama`,
].join('|')})[,:]?`;

// These introduce a state, a nationality or a "Harry Potter fan" more
// often than a name.
const AMBIGUOUS_INTRODUCTION = `(?:${[
  "i am|i'm|this is|it'?s me|call me",
  // Anywhere else, "im" is German: "im Toten Meer".
  '(?:hi|hello|hey|and)[,!]? im',
  '(?:ich bin|hier ist|hier spricht)(?: der| die)?',
  'soy|me dicen',
].join('|')})(?!(?: [a-z'-]{1,20}){1,3} fan\\b)`;

const INTRODUCED_NAME = `(?:${EXPLICIT_INTRODUCTION} ${FULL_NAME}|(?:${EXPLICIT_INTRODUCTION}|${AMBIGUOUS_INTRODUCTION}|(?<=^ )im) (?:${COMMON_FULL_NAME}|${CHILD_PLACEHOLDER}(?: ${PROPER_NAME})?))`;

const HONORIFIC = raw`(?:mrs?|ms|miss|dr|frau|herrn?|senora?|senorita|sra?|dona?)\.?`;
const SIGN_OFF =
  '(?:love from|love|from|signed|gruss?e?(?: von)?|deine?|saludos(?: de)?|firmado)';

const NAME_PATTERNS = [
  // "my name is kim testerson"
  `${EXPLICIT_INTRODUCTION} ["']?(?<value>${FULL_NAME})`,
  // "kim testerson is my name"
  `(?<= )(?<!how )(?<value>${FULL_NAME}) (?:is my name|ist mein name|es mi nombre)`,
  // "im kim testerson"
  `(?:${AMBIGUOUS_INTRODUCTION}|(?<=^ )im) (?<value>${COMMON_FULL_NAME})`,
  // "im the child testerson"
  `(?:${EXPLICIT_INTRODUCTION}|${AMBIGUOUS_INTRODUCTION}|im|${SIGN_OFF})(?: ${CHILD_PLACEHOLDER}){1,2} (?<value>${PROPER_NAME})`,
  // "my teacher mrs testerson"
  `${RELATIVE}(?: is| is called| ist| heiss?t| es| se llama)?,? (?:la |el )?${HONORIFIC} (?<value>${CONTENT_WORD})`,
  // "why do cats meow? from kim testerson"
  `(?<=[.!?] )${SIGN_OFF} (?<value>${COMMON_FULL_NAME})`,
  // "kim here", "kim testerson age 7", but not "was adam here first"
  raw`(?<!\b(?:is|was|ist|war) )(?<value>${COMMON_FULL_NAME})(?: here| hier|,? aged? \d\d?)`,
  // "my name is kim from testville"
  `${INTRODUCED_NAME},? (?:from|aus) (?<value>${NOT_BROAD}${PROPER_NAME})`,
].map(source => compilePattern(source));

// "I am Zuri Testerson" has an uncommon name, which only its capitals reveal.
const POSSIBLE_NAME_PATTERN = compilePattern(
  `${AMBIGUOUS_INTRODUCTION} (?<value>${FULL_NAME})`,
);
const CAPITALIZED_WORDS_PATTERN =
  /^\p{Lu}\p{Ll}\S* (?:\p{Ll}{2,3} ){0,2}\p{Lu}/u;
const GROUP_MEMBER_PATTERN =
  /\b(?:american|african|british|korean|asian|indian|canadian|catholic|orthodox)\b/i;

// Only its capital tells "Ana Ortega y Gasset" from a verb: "ana y vomité".
const POSSIBLE_SURNAME_PATTERN = compilePattern(
  `${INTRODUCED_NAME} y (?<value>${CONTENT_WORD})`,
);
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}\p{Ll}/u;

function isCapitalizedName(phrase) {
  return (
    CAPITALIZED_WORDS_PATTERN.test(phrase) && !GROUP_MEMBER_PATTERN.test(phrase)
  );
}

export function findPersonNames(foldedText, text) {
  return [
    ...findRanges(foldedText, NAME_PATTERNS),
    ...findRanges(foldedText, [POSSIBLE_NAME_PATTERN]).filter(range =>
      isCapitalizedName(text.slice(...range)),
    ),
    ...findRanges(foldedText, [POSSIBLE_SURNAME_PATTERN]).filter(range =>
      CAPITALIZED_WORD_PATTERN.test(text.slice(...range)),
    ),
  ];
}
