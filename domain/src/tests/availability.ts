import type { Attempt, Test } from './types';

export type TestAvailability = 'upcoming' | 'open' | 'closed';

export function getTestAvailability(
  { status, opensAt, closesAt }: Pick<Test, 'status' | 'opensAt' | 'closesAt'>,
  serverTime: number,
): TestAvailability {
  if (status !== 'published' || serverTime >= closesAt) {
    return 'closed';
  }
  return serverTime < opensAt ? 'upcoming' : 'open';
}

/** Whether the security rules let the student read the answer key. */
export function isKeyReleased(
  { rankedAt, reviewPolicy }: Pick<Test, 'rankedAt' | 'reviewPolicy'>,
  attempt: Pick<Attempt, 'status'> | null,
): boolean {
  const isFinalized = attempt !== null && attempt.status !== 'in_progress';
  return rankedAt !== null || (isFinalized && reviewPolicy === 'after_submit');
}
