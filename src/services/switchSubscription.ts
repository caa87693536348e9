import type { Unsubscribe } from './device';
import type { Subscription } from './subscription';

/** Emits the results of the subscription that `createInner` returns for the latest outer result. */
export function switchSubscription<Outer, Inner>(
  subscribeToOuter: Subscription<Outer>,
  createInner: (data: Outer) => Subscription<Inner>,
): Subscription<Inner> {
  return observer => {
    let unsubscribeFromInner: Unsubscribe | undefined;
    const unsubscribeFromOuter = subscribeToOuter({
      onError: observer.onError,
      onData(data) {
        // Subscribing first lets Firestore keep the listeners that both subscriptions share.
        const unsubscribeFromPrevious = unsubscribeFromInner;
        unsubscribeFromInner = createInner(data)(observer);
        unsubscribeFromPrevious?.();
      },
    });
    return () => {
      unsubscribeFromOuter();
      unsubscribeFromInner?.();
    };
  };
}
