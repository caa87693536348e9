import type { BrowserContext, Page, Route } from '@playwright/test';
import { switchOffline } from '../../../dev/preview/phoneControls';
import { resources } from '../../../src/locales';
import { trackListeners } from './trackListeners';

/** The emulators and the fakes, as the preview addresses them. */
export const BACKEND_URL_PATTERN = /^http:\/\/\w+\.localhost:/;

const LOADING_LABEL = new RegExp(
  Object.values(resources)
    .map(({ translation }) => translation.common.loading)
    .join('|'),
);

/** One phone: a browser context with its own storage and sign-in. */
export interface Device {
  page: Page;
  /** `null` signs out. */
  switchUser(user: { id: string } | null): Promise<void>;
  /** Waits until Home has no skeleton. A tap misses a control that moves while it is pressed. */
  waitForHome(): Promise<void>;
  /** Also works while the app is closed, and lasts through a restart. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Kills the app. Only its storage remains. */
  closeApp(): Promise<void>;
  /** Starts the app, killing it first if it is running. */
  restartApp(): Promise<void>;
  /** Changes what `AppState` reports. Timers keep running. */
  setAppState(appState: 'active' | 'background'): Promise<void>;
}

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

function setVisibilityState(value: string): void {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Returns a device whose app has not started yet. */
export async function createDevice(context: BrowserContext, previewUrl: string): Promise<Device> {
  const removeListeners = await trackListeners(context);
  const page = await context.newPage();

  async function closeApp(): Promise<void> {
    await page.goto(`${previewUrl}closed.html`);
    await removeListeners();
  }

  return {
    page,
    switchUser: user => page.evaluate(userId => window.switchUser(userId), user?.id ?? null),
    async waitForHome() {
      await page.getByRole('tablist').waitFor();
      await page
        .getByRole('progressbar', { name: LOADING_LABEL })
        .first()
        .waitFor({ state: 'detached' });
    },
    async goOffline() {
      await page.evaluate(switchOffline, true);
      // The switch cuts fetch and XMLHttpRequest. This also cuts images and videos.
      await page.route(BACKEND_URL_PATTERN, abortRequest);
    },
    async goOnline() {
      await page.unroute(BACKEND_URL_PATTERN, abortRequest);
      await page.evaluate(switchOffline, false);
    },
    closeApp,
    async restartApp() {
      await closeApp();
      await page.goto(`${previewUrl}phone.html`);
    },
    setAppState: appState =>
      page.evaluate(setVisibilityState, appState === 'active' ? 'visible' : 'hidden'),
  };
}
