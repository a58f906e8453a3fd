import { migrateValue } from './migrations';

const MIGRATIONS = [
  { card: card => ({ ...card, steps: [...card.steps, '1 to 2'] }) },
  { question: () => null },
  { card: card => ({ ...card, steps: [...card.steps, '3 to 4'] }) },
];

it.each([
  [1, ['1 to 2', '3 to 4']],
  [2, ['3 to 4']],
  [4, []],
])('applies the later card migrations to version %i', (version, expected) => {
  const card = migrateValue(
    { kind: 'card', version, value: { steps: [] } },
    MIGRATIONS,
  );

  expect(card.steps).toEqual(expected);
});
