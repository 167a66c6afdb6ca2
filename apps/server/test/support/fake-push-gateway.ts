import type { PushMessage, PushResult } from '../../src/push/push-gateway.ts';

type ResultProvider = (message: PushMessage) => PushResult | Promise<PushResult>;

/** Records every attempt in `attempts`, and the delivered ones in `messages`. */
export function createFakePushGateway() {
  const attempts: PushMessage[] = [];
  const messages: PushMessage[] = [];
  let getResult: ResultProvider = () => ({ status: 'delivered' });

  return {
    attempts,
    messages,
    respondWith(provider: ResultProvider) {
      getResult = provider;
    },
    async sendMessage(message: PushMessage) {
      attempts.push(message);
      const result = await getResult(message);
      if (result.status === 'delivered') messages.push(message);
      return result;
    },
    close: () => Promise.resolve(),
  };
}
