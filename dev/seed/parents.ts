import { DAY_MS } from '@lamplight/domain';
import { TEST_LOGINS } from '../testLogins';
import type { SeedContext } from './types';

const LINK_AGE_MS = 90 * DAY_MS;

export async function seedParents({ invokeAs, clock, now }: SeedContext): Promise<void> {
  const { kavita, sunita, asha, rohan, zoya } = TEST_LOGINS;

  clock.setTime(now - LINK_AGE_MS);
  for (const ward of [asha, rohan]) {
    const { code } = await invokeAs(kavita, 'issueLinkCode', { studentId: ward.id });
    await invokeAs(sunita, 'redeemLinkCode', { code });
    clock.advance(DAY_MS);
  }

  // An unused code, with which a developer can try a parent's sign-up.
  clock.setTime(now);
  await invokeAs(kavita, 'issueLinkCode', { studentId: zoya.id });
}
