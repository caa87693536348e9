import type { MaterialContent, MaterialDetails } from '@lamplight/domain';
import type { NewSubmission } from '../../services/firebase/assignments';
import type { NewDoubt, NewDoubtReply } from '../../services/firebase/doubts';
import type { UserScope } from '../userScope';
import type { OutboxSender } from './types';

/** Read when an item is sent: the rules compare it with the profile, which can change meanwhile. */
function getUserName({ profileStore }: UserScope): string {
  return profileStore.getState().profile?.name ?? '';
}

export const doubtSender: OutboxSender<
  Pick<NewDoubt, 'batchId' | 'subject' | 'text' | 'question'>
> = {
  kind: 'doubts',
  send: ({ id, payload, urls }, scope) =>
    scope.services.doubts.createDoubt({
      ...payload,
      id,
      studentId: scope.userId,
      studentName: getUserName(scope),
      imageUrl: urls[0] ?? null,
    }),
};

/** Its queue is the doubt's ID. */
export const doubtReplySender: OutboxSender<
  Pick<NewDoubtReply, 'doubtId' | 'batchId' | 'studentId' | 'text'>
> = {
  kind: 'doubtReplies',
  send: ({ id, payload, urls }, scope) =>
    scope.services.doubts.createReply({
      ...payload,
      id,
      authorId: scope.userId,
      authorName: getUserName(scope),
      imageUrl: urls[0] ?? null,
    }),
};

export type SubmissionPayload = Pick<NewSubmission, 'assignmentId' | 'batchId'> & { title: string };

/** Its queue is the assignment's ID. */
export const submissionSender: OutboxSender<SubmissionPayload> = {
  kind: 'submissions',
  send: ({ id, payload: { assignmentId, batchId }, urls }, scope) =>
    scope.services.assignments.submitPages({
      assignmentId,
      batchId,
      studentId: scope.userId,
      studentName: getUserName(scope),
      pageUrls: urls,
      revisionId: id,
    }),
};

export interface MaterialPayload extends MaterialDetails {
  materialId: string;
  /** The note's new text. */
  text: string | null;
  /** The size of the attached file. */
  sizeBytes: number;
}

/** Its queue is the material's ID. The server finds a file's directory from `kind` and `id`. */
export const materialSender: OutboxSender<MaterialPayload> = {
  kind: 'materials',
  send({ id, payload: { text, sizeBytes, ...details }, urls: [url] }, { services }) {
    let content: MaterialContent | null = null;
    if (url !== undefined) {
      content = { id, url, sizeBytes };
    } else if (text !== null) {
      content = { id, text };
    }
    return services.callFunction('saveMaterial', { ...details, content });
  },
};

export const STUDY_SENDERS: OutboxSender<unknown>[] = [
  doubtSender,
  doubtReplySender,
  submissionSender,
  materialSender,
];
