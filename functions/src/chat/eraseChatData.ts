import { Filter } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { deleteMatches } from '../common/queryWrites';
import { refreshThreadMembers } from './threadMembers';

/** Deletes a blocked user's threads with both sides' messages, and removes them as a ward. */
export async function eraseChatData(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const isParticipant = Filter.or(
    Filter.where('parentId', '==', userId),
    Filter.where('teacherId', '==', userId),
  );
  await deleteMatches(firestore.collection('messages').where(isParticipant));
  await deleteMatches(firestore.collection('chatThreads').where(isParticipant));
  await refreshThreadMembers(dependencies, userId);
}
