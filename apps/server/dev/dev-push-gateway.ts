import { EventEmitter } from 'node:events';
import { PassThrough } from 'node:stream';

import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import type { PushGateway, PushMessage } from '../src/push/push-gateway.ts';

const subscriptionSchema = z.object({ pushToken: z.string() });

interface DevPushGateway extends PushGateway {
  /** `GET /dev/pushes?pushToken=` streams that token's messages as server-sent events. */
  registerRoutes: FastifyPluginAsync;
}

/** Stands in for APNs and FCM. A message reaches the dev app only while that is connected. */
export function createDevPushGateway(): DevPushGateway {
  const emitter = new EventEmitter<{ message: [PushMessage] }>().setMaxListeners(0);

  return {
    sendMessage(message) {
      emitter.emit('message', message);
      return Promise.resolve({ status: 'delivered' });
    },

    close: () => Promise.resolve(),

    registerRoutes(app) {
      const streams = new Set<PassThrough>();
      app.addHook('preClose', (done) => {
        for (const stream of streams) stream.destroy();
        done();
      });

      app.get('/dev/pushes', (request, reply) => {
        const { pushToken } = subscriptionSchema.parse(request.query);
        const stream = new PassThrough();
        function forwardMessage({ to, title, body, data }: PushMessage): void {
          if (to === pushToken) stream.write(`data: ${JSON.stringify({ title, body, data })}\n\n`);
        }

        streams.add(stream);
        emitter.on('message', forwardMessage);
        stream.once('close', () => {
          streams.delete(stream);
          emitter.off('message', forwardMessage);
        });
        stream.write(': connected\n\n');
        return reply.type('text/event-stream').header('cache-control', 'no-store').send(stream);
      });
      return Promise.resolve();
    },
  };
}
