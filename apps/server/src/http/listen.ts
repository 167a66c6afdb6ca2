import type { FastifyInstance } from 'fastify';

import { ConfigurationError } from '../configuration/configuration-error.ts';

/** After a restart, every phone in the foreground reconnects within seconds. Node's default is 511. */
const CONNECTION_BACKLOG = 4096;

/** Returns the listener's URL. `portVariable` names the setting in the error for an unusable address. */
export async function startListening(
  app: FastifyInstance,
  { host, port, portVariable }: { host: string; port: number; portVariable: string },
): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    throw new ConfigurationError(`Cannot listen on HOST ${host}, ${portVariable} ${port}: ${String(error)}`, {
      cause: error,
    });
  }
}
