import { subscribeToFeedEvents } from '../../src/services/feed-event-stream';

const CHANGE_EVENT = 'event: change\ndata: {"generatedAt":"2026-09-19T07:41:00.000Z"}\n\n';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest jitter, so that the delays are exactly 5, 15 and 60 s.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function subscribe({ status = 200 } = {}) {
  const connections = [];
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const body = new ReadableStream({
      start(controller) {
        signal.addEventListener('abort', () => controller.error(new Error('aborted')));
        connections.push({ signal, controller });
      },
    });
    return { ok: status === 200, status, body };
  });
  const onChange = jest.fn();
  const unsubscribe = subscribeToFeedEvents('https://api.example/v1/feed/events', onChange);
  await jest.advanceTimersByTimeAsync(0);

  const sendText = async (text: string) => {
    connections.at(-1).controller.enqueue(new TextEncoder().encode(text));
    await jest.advanceTimersByTimeAsync(0);
  };
  return { connections, onChange, unsubscribe, sendText };
}

test('reports a change event that arrives in two chunks', async () => {
  const { onChange, sendText } = await subscribe();

  await sendText(CHANGE_EVENT.slice(0, 30));
  await sendText(CHANGE_EVENT.slice(30));

  expect(onChange.mock.calls).toEqual([['2026-09-19T07:41:00.000Z']]);
});

test('ignores heartbeats and other events', async () => {
  const { onChange, sendText } = await subscribe();

  await sendText(': heartbeat\n\nevent: other\ndata: 1\n\n');

  expect(onChange).not.toHaveBeenCalled();
});

test('reports possibly missed changes after a reconnection', async () => {
  const { connections, onChange } = await subscribe();

  connections[0].controller.close();
  await jest.advanceTimersByTimeAsync(5000);

  expect(onChange.mock.calls).toEqual([[]]);
});

test('reconnects after 5, 15 and 60 s while the server refuses', async () => {
  const { connections } = await subscribe({ status: 503 });

  const connectionCounts = [];
  for (const durationMs of [4999, 1, 14_999, 1, 59_999, 1]) {
    await jest.advanceTimersByTimeAsync(durationMs);
    connectionCounts.push(connections.length);
  }

  expect(connectionCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('replaces a connection that is silent for 60 s', async () => {
  const { connections } = await subscribe();

  await jest.advanceTimersByTimeAsync(65_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('keeps a connection that sends heartbeats', async () => {
  const { connections, sendText } = await subscribe();

  for (let index = 0; index < 5; index += 1) {
    await jest.advanceTimersByTimeAsync(25_000);
    await sendText(': heartbeat\n\n');
  }

  expect(connections).toHaveLength(1);
});

test('replaces a connection that sends an invalid event', async () => {
  const { connections, sendText } = await subscribe();

  await sendText('event: change\ndata: {\n\n');
  await jest.advanceTimersByTimeAsync(5000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('closes the connection for good when unsubscribed', async () => {
  const { connections, unsubscribe } = await subscribe();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
