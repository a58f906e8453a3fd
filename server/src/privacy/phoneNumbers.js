import {
  buildAlternation,
  compilePattern,
  findRanges,
} from './patternMatching.js';
import { RELATIVE } from './stopWords.js';

const { raw } = String;

const PHONE_NOUN = buildAlternation(`
  (?:tele|cell)?phone fone cell mobile landline tel whatsapp dial
  (?:telefon|handy|festnetz)(?:nummer|nr)? rufnummer
  telefono tlf movil celular cel wasap`);

const PHONE_LABEL = `(?:${[
  PHONE_NOUN,
  `(?:my|our|his|her|meine|unsere|seine|ihre|${RELATIVE}(?:'?s)?) (?:number|numba|numm?er)`,
  '(?:nummer (?:von|meine[rs])|(?:mi|su|nuestro) numero|numero de mi)',
  '(?:(?<!you |we |they )call(?:ed)?|ring|text|rufe?|llama(?:me|r|s)?)',
].join('|')})`;

// The words between a label and its number: "call [my mum on] 555 0147".
const LABEL_CONNECTOR = buildAlternation(`
  ${RELATIVE} number is me us my on at back
  nummer ist lautet von meine[mnr]? mich uns bitte an unter
  numero es de mi casa el a al`);

const LABELED_NUMBER = raw`[(+]{0,2}\d(?:(?: |[()./-]){0,3}\d){5,19}`;

const DIGIT_WORD = buildAlternation(`
  zero oh one two three four five six seven eight nine
  null eins zwei drei vier funf sechs sieben acht neun
  cero uno dos tres cuatro cinco seis siete ocho nueve`);
const COUNTING_START =
  '(?:(?:zero|null|cero) )?(?:one two|eins zwei|uno dos|nine eight|neun acht|nueve ocho)';

// Excludes the digits after a decimal separator or another group of digits.
const NUMBER_START = raw`(?<!\d[.,]|\d\d[\s-])`;

const CERTAIN_PATTERNS = [
  // "my number is 555 0147"
  raw`${PHONE_LABEL}(?: ${LABEL_CONNECTOR}){0,6}[.,:]{0,2} ?(?<value>${LABELED_NUMBER})`,
  // "555 0147 is my number"
  `(?<value>${LABELED_NUMBER}) (?:is|ist|es) (?:my |meine? |mi )?${PHONE_LABEL}`,
  // "+34 600 000 000"; after a digit, "+" is an operator.
  raw`(?<!\d ?)\+\d(?:(?: |[()./-]){0,3}\d){8,19}`,
  // "030 23125123", but not the binary number "010010001"
  raw`${NUMBER_START}\(?0(?!00)(?=\d)(?=[\s()./01-]{0,12}[2-9])(?:(?: |[()./-]){0,3}\d){8,19}`,
  // "(202) 555-0147", "55 1234 5678"
  raw`${NUMBER_START}(?:1[\s-])?(?:\(\d{2,3}\) ?|\d{2,3}[\s.-])\d{3,4}[\s.-]\d{4}(?<!000)`,
  // "two zero two five five five zero", but not counting aloud
  `(?<!${DIGIT_WORD} )(?!${COUNTING_START})${DIGIT_WORD}(?: ${DIGIT_WORD}){6,19}`,
].map(source => compilePattern(source));

// "2025550147" and "612 34 56 78" can also be quantities.
const AMBIGUOUS_PATTERN = compilePattern(
  NUMBER_START,
  raw`(?!(\d)\1{8})(?:[2-9]\d{9}|[6-9]\d(?:[\s-]?\d){7})(?<!000)(?![\s.,]\d)`,
);

const QUANTITY_WORD = buildAlternation(`
  plus minus times divided? divisible multipl(?:y|ied) add subtract half double root
  squared? prime even odd bigger biggest smaller equals? say spell write words count
  round digits zeros pi after before next
  mal geteilt durch teilbar halfte wurzel (?:prim)?zahl gross?er kleiner ergibt
  spricht schreibt zahlen nullen
  mas menos entre dividido multiplicado mitad doble raiz primo par impar mayor
  menor dice lee escribe contar cifras ceros`);
const UNIT = buildAlternation(`
  k?m miles (?:kilo)?met(?:er|re|ro)[ns]? kg tons seconds minutes hours days years
  people stars dollars pounds euros? tonnen sekunden minuten stunden tagen? jahren?
  menschen sterne toneladas segundos minutos horas dias anos personas estrellas pesos`);
const AMOUNT_QUESTION = raw`(?:how\smuch\sis|wie\s?viel\s(?:ist|sind)|cuanto\s(?:es|son))`;
const QUANTITY_CONTEXT_PATTERN = new RegExp(
  raw`\b${QUANTITY_WORD}\b|${AMOUNT_QUESTION}\s\d|\d\s?${UNIT}\b|\d\s?(?:[+*x:/=<>]|por|\s-)\s?\d`,
);

export function findPhoneNumbers(foldedText) {
  const isAboutQuantities = QUANTITY_CONTEXT_PATTERN.test(foldedText);
  return findRanges(
    foldedText,
    isAboutQuantities
      ? CERTAIN_PATTERNS
      : [...CERTAIN_PATTERNS, AMBIGUOUS_PATTERN],
  );
}
