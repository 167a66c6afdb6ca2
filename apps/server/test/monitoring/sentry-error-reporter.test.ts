import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createSentryErrorReporter } from '../../src/monitoring/sentry-error-reporter.ts';

/** Reports `error` to a loopback DSN and returns the events that arrived there. */
async function collectReportedEvents(error: unknown, { tags, status = 200 } = {}) {
  const events = [];
  const server = createServer(async (request, response) => {
    // An envelope has three lines: its header, the item's header and the item.
    const [, itemHeader, item] = (await text(request)).split('\n').map((line) => JSON.parse(line));
    if (itemHeader.type === 'event') events.push(item);
    response.writeHead(status, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const errorReporter = createSentryErrorReporter(`http://key@127.0.0.1:${server.address().port}/1`);
  errorReporter.reportError(error, tags);
  await expect.poll(() => events).not.toEqual([]);
  await errorReporter.close();
  return events;
}

test('sends the error with its cause and tags', async () => {
  const error = new Error('outer', { cause: new Error('inner') });

  const events = await collectReportedEvents(error, { tags: { tent: 'tent-a' } });

  expect(events).toMatchObject([
    { tags: { tent: 'tent-a' }, exception: { values: [{ value: 'inner' }, { value: 'outer' }] } },
  ]);
});

test('sends no request, user, breadcrumbs or host name', async () => {
  const [event] = await collectReportedEvents(new Error('failed'));

  expect([event.request, event.user, event.breadcrumbs, event.server_name]).toEqual(Array(4).fill(undefined));
});

test("sends none of an error's other properties", async () => {
  const events = await collectReportedEvents(Object.assign(new Error('failed'), { detail: 'secret-token' }));

  expect(JSON.stringify(events)).not.toContain('secret-token');
});

test('ignores a failure to send', async () => {
  await expect(collectReportedEvents(new Error('failed'), { status: 500 })).resolves.toHaveLength(1);
});

test('accepts reports without a DSN', async () => {
  const errorReporter = createSentryErrorReporter(undefined);

  errorReporter.reportError(new Error('failed'));

  await expect(errorReporter.close()).resolves.toBeUndefined();
});
