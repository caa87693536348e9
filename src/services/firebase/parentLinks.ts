import {
  MAX_STUDENT_LINK_COUNT,
  MAX_WARD_COUNT,
  type ActiveParentLink,
  type ParentLink,
} from '@lamplight/domain';
import { collection, limit, query, where } from 'firebase/firestore';
import { mapSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToQuery } from './reads';

export interface ParentLinkService {
  /** For admins. Includes unused codes; the oldest comes first. */
  subscribeToStudentLinks(studentId: string): Subscription<ParentLink[]>;
  /** For that parent and admins, in the order of linking. */
  subscribeToWardLinks(parentId: string): Subscription<ActiveParentLink[]>;
}

export function createParentLinkService({ firestore }: FirebaseClient): ParentLinkService {
  const links = collection(firestore, 'parentLinks');
  return {
    subscribeToStudentLinks: studentId =>
      mapSubscription(
        subscribeToQuery<ParentLink>(
          query(links, where('studentId', '==', studentId), limit(MAX_STUDENT_LINK_COUNT)),
        ),
        studentLinks => studentLinks.sort((left, right) => left.createdAt - right.createdAt),
      ),

    subscribeToWardLinks: parentId =>
      mapSubscription(
        subscribeToQuery<ActiveParentLink>(
          query(links, where('parentId', '==', parentId), limit(MAX_WARD_COUNT)),
        ),
        wardLinks => wardLinks.sort((left, right) => left.linkedAt - right.linkedAt),
      ),
  };
}
