import { getInitials } from './getInitials';

test.each([
  ['Maya Okafor', 'MO'],
  ['  émile  van der berg ', 'ÉB'],
  ['Prince', 'P'],
  ['🎬 Maya Okafor ✨', 'MO'],
  ['Maya (Studio)', 'MS'],
  ['🎬', ''],
  ['مايا حداد', 'م'],
  ['प्रिया शाह', 'पश'],
  ['山田太郎', '山'],
  ['', ''],
])('getInitials(%j) returns %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
