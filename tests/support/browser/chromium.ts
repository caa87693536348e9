import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { getChromiumPath } from '../../../dev/stack/prerequisites';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
      '--disable-quic',
      // Hinting rounds glyph widths, which a phone does not do.
      '--font-render-hinting=none',
      // After a failed request, the Firestore SDK probes a Google host to test the connection.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE *.localhost',
    ],
  };
}
