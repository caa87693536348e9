import { limit, query, where, type CollectionReference } from 'firebase/firestore';
import { mapSubscription, type Subscription } from '../subscription';
import { subscribeToQuery } from './reads';

/** Uses a query, because the rules deny a read by ID while the student's document does not exist. */
export function subscribeToParticipation<Document>(
  source: CollectionReference,
  sessionId: string,
  studentId: string,
): Subscription<Document | null> {
  const filters = [where('sessionId', '==', sessionId), where('studentId', '==', studentId)];
  return mapSubscription(
    subscribeToQuery<Document>(query(source, ...filters, limit(1))),
    ([document]) => document ?? null,
  );
}
