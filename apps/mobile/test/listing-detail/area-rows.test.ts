import { buildListing } from '@festival-tables/domain/test/builders';

import { formatSeatRange, listAreaRows } from '../../src/features/listing-detail/area-rows';

test('groups areas by their hours, earliest first', () => {
  const rows = listAreaRows([
    buildListing({ area: 'Hausboxe', startTime: '17:30' }),
    buildListing({ area: 'Galerie' }),
    buildListing({ area: 'Balkon' }),
  ]);

  expect(rows).toMatchObject([
    { hours: '17:00–23:00', names: ['Balkon', 'Galerie'] },
    { hours: '17:30–23:00', names: ['Hausboxe'] },
  ]);
});

test('counts areas that share a name', () => {
  const [row] = listAreaRows([buildListing({ area: 'Galerie' }), buildListing({ area: 'Galerie' })]);

  expect(row.names).toEqual(['Galerie ×2']);
});

test.each([
  [[null], null],
  [[8, 8], '8'],
  [[10, null, 6], '6–10'],
])('formats the seats %j as %j', (seatCounts, expectedText) => {
  expect(formatSeatRange(seatCounts.map((seats) => buildListing({ seats })))).toBe(expectedText);
});
