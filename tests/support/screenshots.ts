import path from 'node:path';
import type { Language } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { resources } from '../../src/locales';
import { listViolations } from './browser/accessibility';
import { expect, test as e2eTest } from './e2e';

export { failReads, holdReads } from './browser/interceptReads';
export { expect };

/** The other variants have the same roles, labels and colours. */
const AXE_VARIANTS = ['light', 'dark'];
const MAX_SETTLE_FRAME_COUNT = 5;

export const test = e2eTest.extend<{ language: Language; t: TFunction }>({
  language: ({ locale }, use) => use(locale?.startsWith('hi') ? 'hi' : 'en'),

  t: async ({ language }, use) =>
    use(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    ),

  // A signed-in user sees the language of their profile, not that of the device.
  openDevice: async ({ openDevice, backend, language }, use) => {
    const restoreSteps: (() => Promise<unknown>)[] = [];
    await use(async (user, options) => {
      const profile = user && (await backend.firestore.doc(`users/${user.id}`).get());
      if (profile?.exists && profile.get('language') !== language) {
        await profile.ref.update({ language });
        restoreSteps.push(() => profile.ref.update({ language: profile.get('language') }));
      }
      return openDevice(user, options);
    });
    await Promise.all(restoreSteps.map(restore => restore()));
  },
});

/** Retakes the screenshot until two in a row are equal, since scripted animations cannot be skipped. */
async function saveSettledScreenshot(page: Page, file: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_SETTLE_FRAME_COUNT; frameCount++) {
    const image = await page.screenshot({ path: file, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Saves screenshots/<spec>/<name>-<variant>.png. A serious axe violation fails the test. */
export async function capture(page: Page, name: string): Promise<void> {
  const { file, project } = test.info();
  const relativePath = `${path.basename(file, '.spec.ts')}/${name}-${project.name}.png`;
  await saveSettledScreenshot(page, path.join(ROOT_DIRECTORY, 'screenshots', relativePath));
  if (AXE_VARIANTS.includes(project.name)) {
    expect.soft(await listViolations(page), `axe violations in ${relativePath}`).toEqual([]);
  }
}
