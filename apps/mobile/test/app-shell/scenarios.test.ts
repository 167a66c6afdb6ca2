import { SCENARIOS } from '../../dev/scenarios';

test('scenario names are unique', () => {
  const names = SCENARIOS.map(({ name }) => name);

  expect(names).toEqual([...new Set(names)]);
});
