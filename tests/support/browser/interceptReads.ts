import type { Page, Request } from '@playwright/test';
import { BACKEND_URL_PATTERN } from './device';

// Call these just before opening a screen: listeners that already run keep their data. `pattern`
// selects requests by collection or callable name. Each returns a function that undoes it.

type Restore = () => Promise<void>;

const ANY_REQUEST = /./;

function isSelectedRead(request: Request, pattern: RegExp): boolean {
  const text = `${request.url()} ${request.postData()}`;
  return request.method() === 'POST' && !text.includes('googleapis.com') && pattern.test(text);
}

/** Moves each new Firestore listener under a document that the rules do not cover. */
function redirectListeners(formBody: string, pattern: RegExp): string {
  const fields = [...new URLSearchParams(formBody)].map(([name, value]) => [
    name,
    pattern.test(value) ? value.replaceAll('(default)/documents', '$&/denied/denied') : value,
  ]);
  return new URLSearchParams(fields).toString();
}

/** Leaves requests unanswered, which holds a screen in its loading state. */
export async function holdReads(page: Page, pattern = ANY_REQUEST): Promise<Restore> {
  let release = (): void => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(BACKEND_URL_PATTERN, async route => {
    if (isSelectedRead(route.request(), pattern)) {
      await released;
    }
    await route.fallback();
  });
  return async () => release();
}

/** Makes Firestore deny reads and callables fail, which puts a screen in its error state. */
export async function failReads(page: Page, pattern = ANY_REQUEST): Promise<Restore> {
  let isActive = true;
  await page.route(BACKEND_URL_PATTERN, route => {
    const request = route.request();
    if (!isActive || !isSelectedRead(request, pattern)) {
      return route.fallback();
    }
    if (request.url().includes('/google.firestore.')) {
      return request.url().includes('/Listen/')
        ? route.fallback({ postData: redirectListeners(request.postData() ?? '', pattern) })
        : route.fallback();
    }
    return route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } });
  });
  return async () => {
    isActive = false;
  };
}
