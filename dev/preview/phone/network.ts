import type { NetworkMonitor } from '../../../src/services/device';
import { isSwitchedOffline } from '../phoneControls';

/** No browser supports this scheme, so a request to it fails as a network error. */
const UNREACHABLE_URL = 'offline:request';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // navigator.onLine is false on a machine with no network, where the stack is still reachable.
    const notifyListener = ({ type }: Event): void =>
      listener(type === 'online' && !isSwitchedOffline());
    listener(!isSwitchedOffline());
    addEventListener('online', notifyListener);
    addEventListener('offline', notifyListener);
    return () => {
      removeEventListener('online', notifyListener);
      removeEventListener('offline', notifyListener);
    };
  },
};

/**
 * Makes requests to `host` fail while the offline switch is on, those in flight included. The
 * page's own files still load, as a phone's installed bundle does.
 */
export function installOfflineSwitch(host: string): void {
  let connection = new AbortController();
  addEventListener('offline', () => {
    connection.abort(new TypeError('Failed to fetch'));
    connection = new AbortController();
  });

  const isRemote = (url: string | URL): boolean => new URL(url, location.href).hostname === host;

  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (!isRemote(request.url)) {
      return browserFetch(request);
    }
    return isSwitchedOffline()
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      if (!isRemote(url)) {
        super.open(method, url);
        return;
      }
      super.open(method, isSwitchedOffline() ? UNREACHABLE_URL : url);
      connection.signal.addEventListener('abort', () => {
        if (this.readyState !== XMLHttpRequest.DONE) {
          this.abort();
          this.dispatchEvent(new ProgressEvent('error'));
        }
      });
    }
  };
}
