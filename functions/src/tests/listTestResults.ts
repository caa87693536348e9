import { createStudentResults, findAbsentees, RESULT_ATTEMPT_FIELDS } from '@lamplight/domain';
import type { CallableHandler } from '../common/types';
import { getCallerTest, listBatchEnrolments, listTestAttempts } from './queries';

// A callable, because the client SDK cannot leave an attempt's answers out of a query's result.
export const listTestResults: CallableHandler<'listTestResults'> = async (context, { testId }) => {
  const { batchId, closesAt } = await getCallerTest(context, testId);
  const [attempts, enrolments] = await Promise.all([
    listTestAttempts(context.firestore, testId, RESULT_ATTEMPT_FIELDS),
    listBatchEnrolments(context.firestore, batchId),
  ]);
  return { results: createStudentResults(attempts, findAbsentees(enrolments, attempts, closesAt)) };
};
