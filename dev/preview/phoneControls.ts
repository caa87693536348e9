// How the dev controls and the browser tests drive phone.html from outside.

declare global {
  interface Window {
    /** Defined in phone.html once the app has started. `null` signs out. */
    switchUser(userId: string | null): Promise<void>;
  }
}

export function isSwitchedOffline(): boolean {
  return sessionStorage.getItem('lamplight-offline') === 'true';
}

/** Playwright serializes this function, so it must not refer to anything outside itself. */
export function switchOffline(isOffline: boolean, phoneWindow: Window = window): void {
  sessionStorage.setItem('lamplight-offline', String(isOffline));
  phoneWindow.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}
