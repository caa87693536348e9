import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Language } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { resources } from '../../src/locales';
import { test as e2eTest } from './e2e';

export { failReads, holdReads } from './browser/interceptReads';
export { expect } from './e2e';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_REPORTED_HTML_LENGTH = 160;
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

async function reportViolations(page: Page, name: string): Promise<void> {
  // The disabled rules concern a web page's keyboard scrolling, which a phone app does not have.
  const { violations } = await new AxeBuilder({ page })
    .include('body')
    // axe cannot run in the note viewer's frame, where scripts are off.
    .exclude('iframe[sandbox]')
    .disableRules('scrollable-region-focusable')
    .analyze();
  for (const { id, help, impact, nodes } of violations) {
    if (SERIOUS_IMPACTS.includes(impact ?? '')) {
      const elementText = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '');
      console.warn(`axe: ${name}: ${id} on ${nodes.length} elements. ${help}.`);
      console.warn(`  ${elementText?.slice(0, MAX_REPORTED_HTML_LENGTH)}`);
    }
  }
}

/** Saves screenshots/<spec>/<name>-<variant>.png, and prints serious accessibility violations. */
export async function capture(page: Page, name: string): Promise<void> {
  const { file, project } = test.info();
  const relativePath = `${path.basename(file, '.spec.ts')}/${name}-${project.name}.png`;
  await saveSettledScreenshot(page, path.join(ROOT_DIRECTORY, 'screenshots', relativePath));
  await reportViolations(page, relativePath);
}
