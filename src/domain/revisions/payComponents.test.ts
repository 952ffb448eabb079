import { buildPayComponent, buildRevision } from '../../../test/builders';
import { createPayComponent, upsertComponents } from './payComponents';

test('gives a new component an id that no revision uses', () => {
  const revisions = [
    buildRevision({ components: [buildPayComponent({ id: 7 })] }),
    buildRevision(),
  ];

  expect(createPayComponent('allowance', revisions).id).toBe(8);
});

test('keeps an edited component at its index', () => {
  const travel = buildPayComponent({ id: 1, sort: 0, name: 'Travel' });
  const meals = buildPayComponent({ id: 2, sort: 1, name: 'Meals' });

  const components = upsertComponents([travel, meals], [{ ...travel, name: 'Bus' }]);

  expect(components.map(({ name }) => name)).toEqual(['Bus', 'Meals']);
});
