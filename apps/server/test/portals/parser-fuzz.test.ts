import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_RESPONSE_BYTES } from '../../src/portals/portal-transport.ts';
import { buildFestivalTent } from '../support/builders.ts';
import { buildPortalConfig, createTestAdapter, readTent } from '../support/simulated-tent.ts';
import {
  buildAreaRow,
  buildGuestlistRow,
  buildSlotRow,
  renderFormPage,
  renderSelect,
  renderUpdateResponse,
} from './fixtures.ts';

const DATE_SELECT = renderSelect('date', { '2026-09-21': 'Montag' });
const SHIFT_FORM = DATE_SELECT + renderSelect('booking_list_id', { 101: 'Mittag' });
const AREA_FORM =
  SHIFT_FORM +
  renderSelect('seatplan_area_id', { 1: 'Galerie', 2: 'Boxen' }) +
  renderSelect('pax_options', { '8_1_8': '8' });

/** The bodies of one complete read, in the order of its requests. */
const VALID_BODIES = {
  'festzelt-api': [
    JSON.stringify({ pagination: { current: 1, perPage: 100, pages: 1 }, data: [buildGuestlistRow()] }),
    JSON.stringify({ status: 200, data: { areas: [buildAreaRow(), buildAreaRow({ id: 8 })] } }),
  ],
  'festzelt-livewire': [
    renderFormPage(DATE_SELECT),
    renderUpdateResponse(SHIFT_FORM),
    renderUpdateResponse(AREA_FORM),
  ],
  kaefer: [JSON.stringify([buildSlotRow(), buildSlotRow({ slot_id: 12 })])],
};

const REQUESTS = Object.entries(VALID_BODIES).flatMap(([portalType, bodies]) =>
  bodies.map((validBody, requestIndex) => ({ portalType, requestIndex, validBody })),
);

function readBodies(portalType, bodies) {
  const remainingBodies = ['', ...bodies];
  async function sendRequest({ url, headers }) {
    // Throws, as the transport would, for a value that no header can carry.
    new Headers(headers);
    return { url, status: 200, headers: new Headers(), body: remainingBodies.shift() ?? '' };
  }
  return readTent(
    createTestAdapter({ tent: buildFestivalTent({ portal: buildPortalConfig(portalType) }), sendRequest }),
  );
}

/** Returns the offer count or the failure. Any other error fails the test. */
async function getOutcome(portalType, requestIndex, body) {
  try {
    return (await readBodies(portalType, VALID_BODIES[portalType].with(requestIndex, body))).offers.length;
  } catch (error) {
    if (error.name !== 'PortalError') throw error;
    return error.failure;
  }
}

function createMutationArbitrary(body) {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.constantFrom('<', '"', '<!--', '</select>', '<option>', '&#0;', '\\ud800', '\\u0000', '9'),
  );
  const splice = fc
    .tuple(fc.nat(body.length), fc.nat(20), fragment)
    .map(([offset, length, text]) => body.slice(0, offset) + text + body.slice(offset + length));

  const valueMatches = [...body.matchAll(/(?<=":|=)("[^"]*"|\d+|null)/g)];
  const replacedValue = fc
    .tuple(fc.constantFrom(...valueMatches), fc.json({ maxDepth: 2, stringUnit: 'binary' }))
    .map(([match, json]) => body.slice(0, match.index) + json + body.slice(match.index + match[0].length));

  return fc.oneof(splice, replacedValue, fc.json());
}

function fillResponse(unit) {
  return unit.repeat((MAX_RESPONSE_BYTES - 2000) / unit.length);
}

describe.each(REQUESTS)('$portalType response $requestIndex', ({ portalType, requestIndex, validBody }) => {
  test('the unchanged body gives both offers', async () => {
    expect(await getOutcome(portalType, requestIndex, validBody)).toBe(2);
  });

  test('any mutation gives a read or an unrecognized failure', async () => {
    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(validBody), async (body) => {
        expect(await getOutcome(portalType, requestIndex, body)).toBeOneOf([
          'unrecognized',
          expect.any(Number),
        ]);
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    );
  });

  test('any truncation is unrecognized', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(validBody.length - 1), async (length) => {
        expect(await getOutcome(portalType, requestIndex, validBody.slice(0, length))).toBe('unrecognized');
      }),
      { seed: PROPERTY_SEED },
    );
  });

  test('deeply nested JSON is unrecognized', async () => {
    const body = '['.repeat(400_000) + ']'.repeat(400_000);

    expect(await getOutcome(portalType, requestIndex, body)).toBe('unrecognized');
  });
});

test('a list of more than 1,000 rows is refused', async () => {
  await expect(readBodies('kaefer', [`[${fillResponse('0,')}0]`])).rejects.toThrow('exceeds 1000 rows');
});

describe('HTML within the size limit', () => {
  test.each([
    ['nested elements up to the size limit', fillResponse('<div>'), 'exceeds 10000 tags'],
    ['nested elements up to the tag limit', '<b>'.repeat(9900), 'exceeds a depth of 100'],
    ['stray end tags in nested elements', '<b>'.repeat(4900) + '</i>'.repeat(4900), 'exceeds a depth of 100'],
    [
      'options in nested elements',
      DATE_SELECT.replace('<option', '<b>'.repeat(90) + '<option>'.repeat(9800) + '<option'),
      'exceeds 1000 rows',
    ],
  ])('refuses %s', async (_description, html, expectedMessage) => {
    await expect(readBodies('festzelt-livewire', [renderFormPage(html)])).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['attributes', `<div ${fillResponse('a=b ')}></div>`],
    ['entities', fillResponse('&amp')],
    ['white space in a label', renderSelect('other', { 1: fillResponse(' \n') })],
    ['sibling elements', '<a href="/a">x</a>'.repeat(4900)],
  ])('reads a form among very many %s', async (_description, html) => {
    expect(await getOutcome('festzelt-livewire', 0, renderFormPage(DATE_SELECT + html))).toBe(2);
  });
});
