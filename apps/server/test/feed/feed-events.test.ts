import { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { startFeedEvents } from '../../src/feed/feed-events.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { createSilentLogger } from '../support/silent-logger.ts';

function startTestEvents() {
  const clock = createManualClock(0);
  const metrics = createMetrics();
  const feedEvents = startFeedEvents({ clock, metrics, logger: createSilentLogger() });
  onTestFinished(feedEvents.stop);

  function addClient({ isStalled = false } = {}) {
    const messages: string[] = [];
    const stream = new Writable({
      write(chunk, _encoding, done) {
        messages.push(String(chunk));
        if (!isStalled) done();
      },
    });
    feedEvents.addStream(stream);
    return { stream, messages, listEvents: () => messages.filter((message) => message.startsWith('event')) };
  }

  async function advanceClock(durationMs: number) {
    await setImmediate();
    clock.advanceBy(durationMs);
    await setImmediate();
  }

  const getStreamCount = async () => (await metrics.eventStreams.get()).values[0].value;
  return { announceChange: feedEvents.announceChange, addClient, advanceClock, getStreamCount };
}

test('sends the first change to every client at once', () => {
  const { announceChange, addClient } = startTestEvents();
  const clients = [addClient(), addClient()];

  announceChange('first');

  const expectedEvents = ['event: change\ndata: {"generatedAt":"first"}\n\n'];
  expect(clients.map((client) => client.listEvents())).toEqual([expectedEvents, expectedEvents]);
});

test('sends no second event within a second', async () => {
  const { announceChange, addClient, advanceClock } = startTestEvents();
  const client = addClient();

  announceChange('first');
  announceChange('second');
  await advanceClock(999);

  expect(client.listEvents()).toHaveLength(1);
});

test('sends only the latest of the changes within a second, after that second', async () => {
  const { announceChange, addClient, advanceClock } = startTestEvents();
  const client = addClient();

  for (const generatedAt of ['first', 'second', 'third']) announceChange(generatedAt);
  await advanceClock(1000);
  await advanceClock(1000);

  expect(client.listEvents()).toEqual([expect.stringContaining('first'), expect.stringContaining('third')]);
});

test('sends a heartbeat on connect and after 25 seconds', async () => {
  const { addClient, advanceClock } = startTestEvents();
  const client = addClient();

  await advanceClock(25_000);

  expect(client.messages).toEqual([': heartbeat\n\n', ': heartbeat\n\n']);
});

test('drops a client that stops reading, and keeps the others', async () => {
  const { announceChange, addClient, advanceClock } = startTestEvents();
  const clients = [addClient({ isStalled: true }), addClient()];

  for (let count = 0; count < 30; count++) {
    announceChange('2026-09-19T07:41:00.000Z');
    await advanceClock(1000);
  }

  expect(clients.map((client) => client.stream.destroyed)).toEqual([true, false]);
});

test('stops counting a stream that has closed', async () => {
  const { addClient, getStreamCount } = startTestEvents();
  const [client] = [addClient(), addClient()];

  client.stream.destroy();

  await expect.poll(getStreamCount).toBe(1);
});
