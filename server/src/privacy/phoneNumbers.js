import {
  buildAlternation,
  compilePattern,
  findRanges,
} from './patternMatching.js';
import { RELATIVE_WORDS } from './stopWords.js';

const CONTEXT_LENGTH = 32;
const MIN_UNLABELED_DIGIT_COUNT = 9;

// At least 6 digits. A "+" after a digit is an operator, not a country prefix.
const DIGIT_SEQUENCE_PATTERN = /\(?(?:(?<!\d ?)\+)?\d(?:[ ()./-]{0,3}\d){5,}/dg;

const PHONE_FORMAT_PATTERNS = [
  /^\(?\+(?:\D*\d){9}/,
  // A trunk prefix; the lookahead excludes decimals, binary and counting.
  /^\(?0(?![. ]|[01 ]*$)(?:\D*\d){8}/,
  /(?<!\d)\d{3}[ ).-]{1,3}\d{3}[ .-]{1,3}\d{4}(?<!000)$/,
  /^\d{3}-0\d{3}$/,
];

const DATE_PATTERN = /^\d\d?[./-]\d\d?[./-](?:1\d|20)\d\d(?!\d)/;

const QUANTITY_FORMAT_PATTERNS = [
  /^\d+[./]\d+$/,
  /^\d{1,3}(?:\.\d{3})+$/,
  /000$/,
  /^(\d)\1+$/,
  /^(?:(?:1\d|20)\d\d\b\D*)+$/,
  /^\d(?:[ -]\d\d?)+$/,
  /^(?:[1-9]0 )+\d+$/,
  /^123456789/,
];

const PHONE_CONTEXT_PATTERN = compilePattern(
  buildAlternation(`
    (?:tele|cell)?phone mobile tel whatsapp dial
    (?:telefon|handy|festnetz)(?:nummer)? rufnummer rufe? anrufen angerufen
    telefono tlf movil celular cel wasap llamame llamar`),
  '|(?:call|ring|text) (?:me|us|my|him|her)|(?<!you )call|llama al',
  `|(?:my|our|his|her|meine|unsere|seine|ihre|${buildAlternation(RELATIVE_WORDS)}(?:'?s)?) (?:number|numba|nummer)`,
  '|nummer (?:von|meine[rs])|(?:mi|su|nuestro) numero(?! favorito)|numero de mi',
);

const QUANTITY_CONTEXT_PATTERN = compilePattern(
  buildAlternation(`
    plus minus times x divided? divisible multipl(?:y|ied) add subtract take half
    double root squared? prime even odd big bigger biggest smaller more less equals?
    say spell write words count round digits zeros pi many
    mal geteilt durch teilbar halfte wurzel (?:prim)?zahl großer kleiner viele?
    wieviele? ergibt spricht schreibt zahlen nullen
    mas menos entre dividido multiplicado mitad doble raiz primo par impar mayor
    menor cuant[oa]s? dice lee escribe contar cifras ceros
    k?m miles (?:kilo)?met(?:er|re|ro)[ns]? kg tons seconds minutes hours days years
    people stars dollars pounds euros? tonnen sekunden minuten stunden tagen? jahren?
    menschen sterne toneladas segundos minutos horas dias personas estrellas pesos`),
);

// Directly after the number only: "tengo 8 años" also accompanies a phone number.
const QUANTITY_SUFFIX_PATTERN =
  /^ ?(?:[+*×÷=^%:<>]|(?:x|por) ?\d|(?:de )?anos)/;
const QUANTITY_PREFIX_PATTERN = /(?:[+*×÷=^$£€<>] ?|\d ?(?:x|por|:) ?|\d,)$/;

function isPhoneNumber(number, { prefix, suffix }) {
  const context = `${prefix} ${suffix}`;
  if (DATE_PATTERN.test(number)) {
    return false;
  }
  if (PHONE_FORMAT_PATTERNS.some(pattern => pattern.test(number))) {
    return true;
  }
  if (
    QUANTITY_PREFIX_PATTERN.test(prefix) ||
    QUANTITY_SUFFIX_PATTERN.test(suffix)
  ) {
    return false;
  }
  if (context.match(PHONE_CONTEXT_PATTERN)) {
    return true;
  }
  return (
    number.replace(/\D/g, '').length >= MIN_UNLABELED_DIGIT_COUNT &&
    !QUANTITY_FORMAT_PATTERNS.some(pattern => pattern.test(number)) &&
    !context.match(QUANTITY_CONTEXT_PATTERN)
  );
}

export function findPhoneNumbers(foldedText) {
  return findRanges(foldedText, [DIGIT_SEQUENCE_PATTERN]).filter(
    ([start, end]) =>
      isPhoneNumber(foldedText.slice(start, end), {
        prefix: foldedText.slice(Math.max(start - CONTEXT_LENGTH, 0), start),
        suffix: foldedText.slice(end, end + CONTEXT_LENGTH),
      }),
  );
}
