import { DAY_MS } from '@lamplight/domain';
import type { SeedContext } from './types';

const REQUESTS = [
  { id: 'student-07', ageMs: 25 * DAY_MS },
  { id: 'student-12', ageMs: 2 * DAY_MS },
];

export async function seedDeletion({ invokeAs, clock, now }: SeedContext): Promise<void> {
  for (const { id, ageMs } of REQUESTS) {
    clock.setTime(now - ageMs);
    await invokeAs({ id }, 'requestDeletion', {});
  }
}
