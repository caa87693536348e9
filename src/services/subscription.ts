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
