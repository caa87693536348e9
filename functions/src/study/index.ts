import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import type { FunctionArea } from '../common/types';
import { deleteAssignment, saveAssignment } from './assignments';
import { handleNewDoubt, handleNewReply } from './doubts';
import { deleteMaterial, saveMaterial } from './materials';
import { gradeSubmission, updateLateFlag } from './submissions';

export const studyArea: FunctionArea = {
  callables: { saveMaterial, deleteMaterial, saveAssignment, deleteAssignment, gradeSubmission },

  createEndpoints: dependencies => ({
    onSubmissionWritten: onDocumentWritten(
      { document: 'submissions/{submissionId}', retry: true },
      async ({ data, params }) => {
        // A student's write replaces the whole document, which removes `late`.
        if (data?.after.exists && data.after.get('late') === undefined) {
          await updateLateFlag(dependencies, params.submissionId);
        }
      },
    ),
    onDoubtCreated: onDocumentCreated({ document: 'doubts/{doubtId}', retry: true }, ({ params }) =>
      handleNewDoubt(dependencies, params.doubtId),
    ),
    onDoubtReplyCreated: onDocumentCreated(
      { document: 'doubtReplies/{replyId}', retry: true },
      ({ params }) => handleNewReply(dependencies, params.replyId),
    ),
  }),
};
