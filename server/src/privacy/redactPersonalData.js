import { findOnlineAddresses } from './onlineAddresses.js';
import { foldText } from './patternMatching.js';
import { findPersonNames } from './personNames.js';
import { findPhoneNumbers } from './phoneNumbers.js';
import { findStatedLocations } from './statedLocations.js';
import { markStopWords } from './stopWords.js';
import { findStreetAddresses } from './streetAddresses.js';

// Parents see this in History, in every language.
const PLACEHOLDER = '[…]';

function replaceRanges(text, ranges) {
  let redactedText = '';
  let index = 0;
  for (const [start, end] of ranges.toSorted((a, b) => a[0] - b[0])) {
    // A range that overlaps the previous one only extends it.
    if (start >= index) {
      redactedText += text.slice(index, start) + PLACEHOLDER;
    }
    index = Math.max(index, end);
  }
  return redactedText + text.slice(index);
}

/**
 * Replaces contact details, addresses and introduced names with a placeholder.
 * The rules of all three languages always apply, because a child can type in a
 * language other than the profile's.
 */
export function redactPersonalData(text) {
  // The leading space lets markStopWords mark the first word too.
  const normalizedText = ` ${text}`.normalize('NFC').replace(/\s+/g, ' ');
  const foldedText = markStopWords(foldText(normalizedText));
  return replaceRanges(normalizedText, [
    ...findOnlineAddresses(foldedText),
    ...findPhoneNumbers(foldedText),
    ...findStreetAddresses(foldedText),
    ...findStatedLocations(foldedText),
    ...findPersonNames(foldedText, normalizedText),
  ]).trim();
}
