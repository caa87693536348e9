import type { UserProfile } from '../accounts/types';
import { DAY_MS, getIndiaDayStart } from '../time';

const DELETION_PERIOD_MS = 30 * DAY_MS;

/** The profile of a user who has asked for deletion. It is the last document that deletion removes. */
export type DeletionRequest = UserProfile & { deletionRequestedAt: number };

export function getDeletionDueAt(requestedAt: number): number {
  return requestedAt + DELETION_PERIOD_MS;
}

/** Counts calendar days in India: zero on the due date, and negative after it. */
export function countDaysUntilDeletionDue(requestedAt: number, currentTime: number): number {
  return (getIndiaDayStart(getDeletionDueAt(requestedAt)) - getIndiaDayStart(currentTime)) / DAY_MS;
}
