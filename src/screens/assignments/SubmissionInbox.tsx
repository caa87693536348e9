import type { Submission } from '@lamplight/domain';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { SubmissionRow } from './teacher/SubmissionRow';
import { useAssignment } from './useAssignment';

// Firestore shares one listener between the rows of an assignment.
function InboxRow({ submission }: { submission: Submission }): ReactNode {
  const assignment = getLoadedData(useAssignment(submission.assignmentId));
  return <SubmissionRow submission={submission} assignmentTitle={assignment?.title} />;
}

export function SubmissionInbox(): ReactNode {
  const { t } = useTranslation();
  const { assignments } = useServices();
  const { batchIds } = useProfile();
  const page = usePagedSubscription(['submissionInbox', batchIds], maxCount =>
    assignments.subscribeToUngradedSubmissions(batchIds, maxCount),
  );

  return (
    <ItemList
      {...page}
      empty={{
        icon: CircleCheckBig,
        tone: 'success',
        title: t('assignments.review.empty.submitted.title'),
        message: t('assignments.review.empty.submitted.message'),
      }}
      renderItem={submission => <InboxRow submission={submission} />}
    />
  );
}
