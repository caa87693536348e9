import { getDefaultClosesAt, toDraftContent } from '@lamplight/domain';
import { assertBatchMember } from '../common/authorization';
import type { CallableHandler } from '../common/types';
import { getCallerTest } from '../tests/queries';
import { buildDraft, getPublishedPaper } from './testDocuments';

/** Creates a draft for `batchId`, with the test's current key. */
export const copyTest: CallableHandler<'copyTest'> = async (context, { testId, batchId }) => {
  const { firestore, caller, getCurrentTime } = context;
  assertBatchMember(caller, batchId);
  const test = await getCallerTest(context, testId);
  const content = toDraftContent(test, await getPublishedPaper(firestore, testId));

  const currentTime = getCurrentTime();
  const closesAt = test.closesAt > currentTime ? test.closesAt : getDefaultClosesAt(currentTime);
  const draft = buildDraft(context, { ...content, batchId, closesAt });
  const { id } = await firestore.collection('testDrafts').add(draft);
  return { draft: { ...draft, id } };
};
