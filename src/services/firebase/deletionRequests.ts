import type { DeletionRequest } from '@lamplight/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToQuery } from './reads';

export interface DeletionRequestService {
  /** For admins. The oldest comes first. */
  subscribeToRequests(maxCount: number): Subscription<DeletionRequest[]>;
}

export function createDeletionRequestService({
  firestore,
}: FirebaseClient): DeletionRequestService {
  return {
    subscribeToRequests: maxCount =>
      subscribeToQuery(
        query(
          collection(firestore, 'users'),
          where('deletionRequestedAt', '!=', null),
          orderBy('deletionRequestedAt'),
          limit(maxCount),
        ),
      ),
  };
}
