import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { readStackAddress } from '../../dev/stack/environment';
import { fetchLastSms } from '../../dev/fakes/sms/client';
import { waitUntil } from '../../dev/waitUntil';
import { createStackBackend, type Backend } from './backend';
import { createDevice, type Device } from './browser/device';

export { expect, waitUntil, type Device };

/** Opens the app on a new device: signed out without `user`, and on Home if `user` has a role. */
export type OpenDevice = (
  user?: { id: string; role?: string } | null,
  options?: BrowserContextOptions,
) => Promise<Device>;

interface TestFixtures {
  openDevice: OpenDevice;
  /** The phone's text size setting. Chromium applies it only with `isMobile`. */
  fontScale: number;
}

function setFontScale(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`html { text-size-adjust: ${fontScale * 100}% !important; }`);
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  fontScale: [1, { option: true }],

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const backend = createStackBackend();
      await use(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  openDevice: async ({ browser, fontScale }, use) => {
    const contexts: BrowserContext[] = [];
    const devices: Device[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript(setFontScale, fontScale);
      context.on('weberror', event =>
        uncaughtErrors.push(event.error().stack || event.error().message),
      );
      const device = await createDevice(context, process.env.LAMPLIGHT_PREVIEW_URL!);
      devices.push(device);
      await device.restartApp();
      if (user) {
        await device.switchUser(user);
      }
      if (user?.role) {
        await device.waitForHome();
      }
      return device;
    });

    await Promise.all(devices.map(device => device.closeApp()));
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
});

/** Waits for a code sent to `phone` (`+91` and ten digits), and returns the latest. */
export async function getSmsCode(phone: string): Promise<string> {
  const message = await waitUntil(() => fetchLastSms(readStackAddress(), phone));
  return message.code;
}
