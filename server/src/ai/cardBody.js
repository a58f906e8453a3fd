const STATEMENT_END_PATTERN = /(?<![.?])[.!]["'”“’‘»«)]*$/u;

// Each phrase addresses the reader on the app's behalf. "Ask a grown-up" is
// advice that a card must be able to give, so "ask" alone is not enough.
const INVITATION_PHRASES = [
  'ask (?:me|us|away|another question|more|again|(?:about )?(?:anything|something) else)',
  'let (?:me|us) know',
  '^keep (?:on )?asking',
  'your next question',
  'come back (?:\\p{L}+ )?(?:to (?:ask|learn)|and ask|for more (?:facts|questions|answers))',
  '(?:want|like) to (?:know|learn|hear|find out)[^.!?]{0,80}\\?',
  'frage? (?:mich|uns|(?:ruhig|gerne?|einfach) weiter)',
  'stelle? (?:mir|uns|(?:\\p{L}+ )?(?:noch eine|weitere|mehr) Fragen?)',
  'lass es mich wissen',
  'deine nächste Frage',
  '(?:möchtest|willst|magst) du[^.!?]{0,80} (?:wissen|erfahren|lernen|hören)[^.!?]{0,80}\\?',
  'preg[uú]nta(?:r)?(?:me|nos) (?:más|otra|lo que|cualquier|sobre)',
  'pregúntame',
  '(?:hazme|hacerme|haz) (?:otra|más) preguntas?',
  'sigue preguntando',
  'tu (?:próxima|siguiente) pregunta',
  '(?:quieres|te gustaría) (?:saber|aprender|conocer|descubrir)[^.!?]{0,80}\\?',
];
const INVITATION_PATTERN = new RegExp(
  `(?<!\\p{L})(?:${INVITATION_PHRASES.join('|')})(?!\\p{L})`,
  'iu',
);

export function countWords(text) {
  return text.match(/\S+/g)?.length ?? 0;
}

export function fitSentences(sentences, maxWordCount) {
  const fittedSentences = [];
  let wordCount = 0;
  for (const sentence of sentences) {
    wordCount += countWords(sentence);
    if (wordCount > maxWordCount) {
      break;
    }
    fittedSentences.push(sentence);
  }
  return fittedSentences;
}

/**
 * Joins the leading sentences that fit maxWordCount. The result ends with a
 * complete statement, never a fragment or a question, or else is empty.
 */
export function buildCardBody(sentences, maxWordCount) {
  const fittedSentences = fitSentences(
    sentences
      .map(sentence => sentence.trim())
      .filter(sentence => !INVITATION_PATTERN.test(sentence)),
    maxWordCount,
  );
  const lastStatementIndex = fittedSentences.findLastIndex(sentence =>
    STATEMENT_END_PATTERN.test(sentence),
  );
  return fittedSentences.slice(0, lastStatementIndex + 1).join(' ');
}
