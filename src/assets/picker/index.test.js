import { PICKER_PICTURES } from '.';
import catalog from '../../api/generated/catalog.json';

it('has a picture for each catalog topic and question', () => {
  const catalogIds = catalog.topics.flatMap(topic => [
    topic.id,
    ...topic.questions.map(question => question.id),
  ]);

  expect(Object.keys(PICKER_PICTURES).sort()).toEqual(catalogIds.sort());
});
