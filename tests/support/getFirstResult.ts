import type { Subscription } from '../../src/services/subscription';

export function getFirstResult<Data>(subscribe: Subscription<Data>): Promise<Data> {
  let unsubscribe: () => void;
  return new Promise<Data>((onData, onError) => {
    unsubscribe = subscribe({ onData, onError });
  }).finally(() => unsubscribe());
}
