import type { ContactDetails, Role, UserProfile } from '@lamplight/domain';
import {
  collection,
  doc,
  FieldPath,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToDocument, subscribeToQuery } from './reads';

/** The admin's directory. */
export interface PeopleService {
  subscribeToContactDetails(userId: string): Subscription<ContactDetails | null>;
  subscribeToRole(role: Role, maxCount: number): Subscription<ContactDetails[]>;
  /** `searchToken` comes from `toSearchToken`. */
  subscribeToSearch(searchToken: string, maxCount: number): Subscription<ContactDetails[]>;
  /** Newest first. */
  subscribeToUnenrolledStudents(maxCount: number): Subscription<UserProfile[]>;
  countPeople(role: Role): Promise<number>;
}

export function createPeopleService({ firestore }: FirebaseClient): PeopleService {
  const directory = collection(firestore, 'contactDetails');
  return {
    subscribeToContactDetails: userId => subscribeToDocument(doc(directory, userId)),

    subscribeToRole: (role, maxCount) =>
      subscribeToQuery(
        query(directory, where('role', '==', role), orderBy('name'), limit(maxCount)),
      ),

    subscribeToSearch: (searchToken, maxCount) =>
      subscribeToQuery(
        query(directory, orderBy(new FieldPath('namesByToken', searchToken)), limit(maxCount)),
      ),

    subscribeToUnenrolledStudents: maxCount =>
      subscribeToQuery(
        query(
          collection(firestore, 'users'),
          where('role', '==', 'student'),
          where('batchIds', '==', []),
          orderBy('createdAt', 'desc'),
          limit(maxCount),
        ),
      ),

    async countPeople(role) {
      const snapshot = await mapErrors(
        getCountFromServer(query(directory, where('role', '==', role))),
      );
      return snapshot.data().count;
    },
  };
}
