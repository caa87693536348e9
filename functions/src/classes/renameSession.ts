import { AppError } from '@lamplight/domain';
import { updateMatches } from '../common/queryWrites';
import type { CallableHandler } from '../common/types';
import { getManagedSession, getSessionReference } from './sessions';

/** Changes the title of a class that was held, and its copy in each student's attendance. */
export const renameSession: CallableHandler<'renameSession'> = async (
  context,
  { sessionId, title },
) => {
  const { firestore } = context;
  const session = await getManagedSession(context, sessionId);
  // Until turnout is set, finalizeEndedSessions can still write the previous title.
  if (session.turnout === null) {
    throw new AppError('invalid_request', `attendance of session ${sessionId} is not stored yet`);
  }
  await updateMatches(firestore.collection('attendance').where('sessionId', '==', sessionId), {
    sessionTitle: title,
  });
  await getSessionReference(firestore, sessionId).update({ title });
};
