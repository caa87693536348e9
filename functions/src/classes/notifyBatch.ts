import type { ClassSession, NotificationKind } from '@lamplight/domain';
import type { Dependencies } from '../dependencies';
import { enqueueNotification, type DocumentWriter } from '../notifications/enqueueNotification';

interface SessionEvent {
  kind: NotificationKind;
  session: ClassSession;
  /** How many classes the event covers, from `session` on. */
  classCount?: number;
  /** Distinguishes events of a kind that can occur more than once for a session. */
  revision?: number;
}

export function notifyBatch(
  dependencies: Dependencies,
  writer: DocumentWriter,
  { kind, session, classCount = 1, revision = 0 }: SessionEvent,
): void {
  enqueueNotification(dependencies, writer, {
    id: `${kind}-${session.id}-${revision}`,
    audience: { type: 'batch_students', batchIds: [session.batchId] },
    content: {
      kind,
      refId: session.id,
      title: session.title,
      eventAt: session.startAt,
      ...(classCount > 1 && { count: classCount }),
    },
  });
}
