function foldCodeUnit(codeUnit) {
  const [baseCharacter] = codeUnit.normalize('NFKD');
  if (/[ -~]/.test(baseCharacter)) {
    return baseCharacter;
  }
  // Patterns only need to tell other letters from other symbols.
  return /\p{L}/u.test(baseCharacter) ? 'z' : '~';
}

/**
 * Converts text to lowercase ASCII, so that "Straße" is "strase" and "Niño" is
 * "nino". An index into the result is also an index into text.
 */
export function foldText(text) {
  return text
    .replace(/[’‘´`ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[‐-―]/g, '-')
    .replace(/[×÷]/g, '*')
    .replace(/[ßẞ]/g, 's')
    .replace(/[^ -~]/g, foldCodeUnit)
    .toLowerCase();
}

/** Builds a regular expression group from white-space-separated alternatives. */
export function buildAlternation(...wordLists) {
  return `(?:${wordLists.join(' ').trim().split(/\s+/).join('|')})`;
}

/**
 * Compiles a whole-word pattern for folded text, in which a space matches any
 * white space. To keep matching linear, an unbounded quantifier may appear only
 * at the end of a pattern.
 */
export function compilePattern(...sources) {
  const source = sources.join('').replaceAll(' ', '\\s');
  return new RegExp(`(?<!\\w)(?:${source})(?!\\w)`, 'dg');
}

/** Returns [start, end] of each match's `value` group, or of the whole match. */
export function findRanges(foldedText, patterns) {
  const ranges = [];
  for (const pattern of patterns) {
    // matchAll would copy the pattern, which costs more than matching it.
    let match;
    while ((match = pattern.exec(foldedText))) {
      ranges.push(match.indices.groups?.value ?? match.indices[0]);
    }
  }
  return ranges;
}
