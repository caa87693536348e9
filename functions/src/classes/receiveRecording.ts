import { AppError, type ClassSession, type ErrorCode } from '@lamplight/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { listDocuments } from '../common/documents';
import type { Dependencies } from '../dependencies';
import type { RecordingCallback } from './liveRoomProvider';
import { notifyBatch } from './notifyBatch';
import { getSessionReference } from './sessions';

const HTTP_STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  permission_denied: 401,
  not_found: 404,
  invalid_request: 409,
  not_configured: 501,
};

/** Moves an ended class to `recorded`. The first recording of a room stays. */
export async function storeRecording(
  dependencies: Dependencies,
  callback: RecordingCallback,
): Promise<void> {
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

/** Any status but 204 asks the vendor to send the callback again. */
export function createRecordingEndpoint(dependencies: Dependencies): HttpsFunction {
  return onRequest(async ({ rawBody = Buffer.alloc(0), headers }, response) => {
    try {
      await storeRecording(dependencies, { rawBody, headers });
      response.sendStatus(204);
    } catch (error) {
      const status = error instanceof AppError && HTTP_STATUS_BY_ERROR_CODE[error.code];
      if (!status) {
        throw error;
      }
      response.sendStatus(status);
    }
  });
}
