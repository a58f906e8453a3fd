export const AGE_BANDS = [
  { id: '4-6', minAge: 4, maxAge: 6, maxWordCount: 60, wordsPerSentence: 8 },
  { id: '7-9', minAge: 7, maxAge: 9, maxWordCount: 120, wordsPerSentence: 11 },
  {
    id: '10-12',
    minAge: 10,
    maxAge: 12,
    maxWordCount: 200,
    wordsPerSentence: 14,
  },
];

export function getAgeBand(age) {
  const ageBand = AGE_BANDS.find(
    ({ minAge, maxAge }) => age >= minAge && age <= maxAge,
  );
  if (!ageBand) {
    throw new RangeError(`age ${age} is in no age band`);
  }
  return ageBand;
}
