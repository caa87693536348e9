import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_REPORTED_HTML_LENGTH = 160;

/** Describes each serious or critical axe violation on the page. */
export async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each check, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('body')
    // axe cannot run in the note viewer's frame, where scripts are off.
    .exclude('iframe[sandbox]')
    // This rule concerns a web page's keyboard scrolling, which a phone app does not have.
    .disableRules('scrollable-region-focusable')
    .analyze();

  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .map(({ id, help, nodes }) => {
      const html = nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id} on ${nodes.length} elements. ${help}: ${html?.slice(0, MAX_REPORTED_HTML_LENGTH)}`;
    });
}
