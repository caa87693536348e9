import type { AppError } from '@lamplight/domain';
import type { Unsubscribe } from './device';

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: AppError): void;
}

/** A live read. It starts when it is called with an observer. */
export type Subscription<Data> = (observer: Observer<Data>) => Unsubscribe;

/** Emits `data` once: the result of a query that needs no read, such as one over no batches. */
export function createConstantSubscription<Data>(data: Data): Subscription<Data> {
  return observer => {
    observer.onData(data);
    return () => undefined;
  };
}

export function mapSubscription<Data, Result>(
  subscribe: Subscription<Data>,
  transform: (data: Data) => Result,
): Subscription<Result> {
  return observer => subscribe({ ...observer, onData: data => observer.onData(transform(data)) });
}

/** Emits the latest value of each subscription, in order, once all of them have emitted. */
export function combineSubscriptions<Data>(
  subscriptions: Subscription<Data>[],
): Subscription<Data[]> {
  if (subscriptions.length === 0) {
    return createConstantSubscription([]);
  }
  return observer => {
    const values: Data[] = [];
    const pendingIndexes = new Set(subscriptions.keys());
    const unsubscribes = subscriptions.map((subscribe, index) =>
      subscribe({
        onError: observer.onError,
        onData(data) {
          values[index] = data;
          pendingIndexes.delete(index);
          if (pendingIndexes.size === 0) {
            observer.onData([...values]);
          }
        },
      }),
    );
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}
