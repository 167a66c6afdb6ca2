import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { TEST_NOW } from '@festival-tables/domain/test/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildApnsPayload, buildFcmPayload } from '../../src/push/push-payload.ts';
import { buildPushMessage } from './push-messages.ts';

// Control characters, lone surrogates, quotes and backslashes grow the most in JSON.
const textArbitrary = fc
  .tuple(fc.constantFrom('\u0000', '\ud800', '"', '\\', '🍺', '€', 'a'), fc.integer({ min: 0, max: 5000 }))
  .map(([character, length]) => character.repeat(length));

test.each([
  ['APNs', buildApnsPayload],
  ['FCM', buildFcmPayload],
])('no text makes an %s payload larger than 4,096 bytes', async (_channel, buildPayload) => {
  const property = fc.property(textArbitrary, textArbitrary, textArbitrary, (title, body, groupKey) => {
    const data = { listingId: '0123456789abcdef', groupKey, openedAt: TEST_NOW };

    const payload = buildPayload(buildPushMessage({ title, body, data }));

    expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThanOrEqual(4096);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});

test('truncates a title between characters', () => {
  const { title } = buildApnsPayload(buildPushMessage({ title: '🍺'.repeat(100) })).aps.alert;

  expect(title).toBe(`${'🍺'.repeat(59)}…`);
});
