export const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
export const WORD_END = String.raw`(?![\p{L}\p{N}])`;

/**
 * Lowercases text and removes accents and typographic punctuation. The length
 * is preserved, so an index into the result is also an index into text.
 */
export function foldText(text) {
  return text
    .replace(/[’‘´`ʼ]/g, "'")
    .replace(/[‐-―]/g, '-')
    .replace(/[^ -~]/g, codeUnit => codeUnit.normalize('NFKD')[0])
    .toLowerCase();
}

/** Builds a regular expression group from white-space-separated alternatives. */
export function buildAlternation(...wordLists) {
  return `(?:${wordLists.join(' ').trim().split(/\s+/).join('|')})`;
}

/**
 * Compiles a whole-word pattern for folded text. To keep matching linear, an
 * unbounded quantifier may appear only at the end of a pattern.
 */
export function compilePattern(...sources) {
  return new RegExp(`${WORD_START}(?:${sources.join('')})${WORD_END}`, 'dgu');
}

/** Returns [start, end] of each match's `value` group, or of the whole match. */
export function findRanges(foldedText, patterns) {
  return patterns
    .flatMap(pattern => [...foldedText.matchAll(pattern)])
    .map(({ indices }) => indices.groups?.value ?? indices[0]);
}
