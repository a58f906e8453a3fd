export const SKY_QUESTION = {
  question: 'Why is the sky blue?',
  age: 5,
  language: 'en',
};

export function buildQuizItem(overrides) {
  return {
    prompt: 'When do owls hunt?',
    options: ['At night', 'At noon', 'Never'],
    correctIndex: 0,
    ...overrides,
  };
}

export function buildCardOutput(overrides) {
  return {
    title: 'Owls',
    sentences: ['Owls hunt at night.', 'They fly quietly.'],
    terms: [{ term: 'hunt', definition: 'To catch food.' }],
    quiz: [buildQuizItem(), buildQuizItem(), buildQuizItem()],
    imagePrompt: 'An owl on a branch',
    ...overrides,
  };
}
