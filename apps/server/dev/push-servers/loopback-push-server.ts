import { once } from 'node:events';
import {
  constants,
  createServer,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from 'node:http2';
import { text } from 'node:stream/consumers';

export const MAX_PAYLOAD_BYTES = 4096;

export interface PushReply {
  statusCode: number;
  headers?: Record<string, string>;
  body?: object;
}

/** A request with valid credentials, headers and payload. */
export interface ReceivedPush {
  pushToken: string;
  collapseId: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

/** Returns null to accept the push. A promise that never resolves makes the channel hang. */
type ReplyProvider = (push: ReceivedPush) => PushReply | null | Promise<PushReply | null>;

export interface LoopbackPushServerOptions {
  /** Receives the accepted pushes in place of `pushes`, for runs too large to keep in memory. */
  onPush?: (push: ReceivedPush) => void;
}

export interface LoopbackPushServer {
  /** An `http` origin: the server speaks HTTP/2 without TLS. */
  origin: string;
  /** The accepted pushes. */
  pushes: ReceivedPush[];
  respondWith: (getReply: ReplyProvider) => void;
  /** Sends GOAWAY on every connection; accepted streams still get their reply. */
  sendGoaway: () => void;
  close: () => Promise<void>;
}

interface ChannelProtocol {
  initialStreamLimit: number;
  /** Applies from a connection's first valid request. */
  streamLimit: number;
  parseRequest: (headers: IncomingHttpHeaders, body: string) => Promise<ReceivedPush | PushReply>;
  successReply: PushReply;
}

export async function startLoopbackPushServer(
  { initialStreamLimit, streamLimit, parseRequest, successReply }: ChannelProtocol,
  { onPush }: LoopbackPushServerOptions,
): Promise<LoopbackPushServer> {
  const pushes: ReceivedPush[] = [];
  const recordPush = onPush ?? ((push) => pushes.push(push));
  const sessions = new Set<ServerHttp2Session>();
  const authenticatedSessions = new WeakSet<object>();
  let getReply: ReplyProvider = () => null;

  async function handleRequest(stream: ServerHttp2Stream, headers: IncomingHttpHeaders): Promise<PushReply> {
    const request = await parseRequest(headers, await text(stream.iterator({ destroyOnReturn: false })));
    if ('statusCode' in request) return request;

    const { session } = stream;
    if (session && !authenticatedSessions.has(session)) {
      authenticatedSessions.add(session);
      session.settings({ maxConcurrentStreams: streamLimit });
    }
    const reply = await getReply(request);
    if (reply === null) recordPush(request);
    return reply ?? successReply;
  }

  const server = createServer({ settings: { maxConcurrentStreams: initialStreamLimit } });
  server.on('session', (session) => {
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  server.on('stream', (stream, headers) => {
    // A client that times out or is killed resets its streams.
    stream.on('error', () => stream.destroy());
    handleRequest(stream, headers)
      .then((reply) => {
        stream.respond({ ':status': reply.statusCode, ...reply.headers }, { endStream: !reply.body });
        if (reply.body) stream.end(JSON.stringify(reply.body));
      })
      .catch(() => stream.close(constants.NGHTTP2_INTERNAL_ERROR));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server has no TCP address');

  return {
    origin: `http://127.0.0.1:${address.port}`,
    pushes,
    respondWith(provider) {
      getReply = provider;
    },
    sendGoaway() {
      for (const session of sessions) session.close();
    },
    async close() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
