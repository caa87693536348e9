import { AppError, type ClassSession } from '@lamplight/domain';
import type { Webhook } from '../common/createWebhookEndpoint';
import { listDocuments } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { notifyBatch } from './notifyBatch';
import { getSessionReference } from './sessions';

/** Moves an ended class to `recorded`. The first recording of a room stays. */
export async function storeRecording(dependencies: Dependencies, callback: Webhook): Promise<void> {
  const { firestore, liveRoomProvider } = dependencies;
  const { roomName, recordingUrl } = await liveRoomProvider.verifyRecordingCallback(callback);

  await firestore.runTransaction(async transaction => {
    const [session] = await listDocuments<ClassSession>(
      firestore.collection('sessions').where('roomName', '==', roomName).limit(1),
      transaction,
    );
    if (!session) {
      throw new AppError('not_found', `no session has roomName ${roomName}`);
    }
    if (session.status === 'recorded') {
      return;
    }
    if (session.status !== 'ended') {
      throw new AppError(
        'invalid_request',
        `status of session ${session.id} must be ended, received ${session.status}`,
      );
    }
    transaction.update(getSessionReference(firestore, session.id), {
      status: 'recorded',
      recordingUrl,
    });
    notifyBatch(dependencies, transaction, { kind: 'recording_ready', session });
  });
}
