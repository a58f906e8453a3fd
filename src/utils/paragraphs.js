import { splitIntoBatches } from './arrays';

const SENTENCES_PER_PARAGRAPH = 3;
// Three lower-case letters rule out "Dr.", "z. B." and "am 3. Mai".
const SENTENCE_END_PATTERN = /(\p{Ll}{3}[.!?]) (?=[¡¿\p{Lu}])/gu;

export function splitIntoParagraphs(body) {
  const sentences = body.replace(SENTENCE_END_PATTERN, '$1\n').split('\n');
  return splitIntoBatches(sentences, SENTENCES_PER_PARAGRAPH).map(batch =>
    batch.join(' '),
  );
}
