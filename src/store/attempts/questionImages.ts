import type { UserScope } from '../userScope';
import { createAttemptStore } from './attemptStore';
import type { LocalAttempt } from './localAttempt';

interface QuestionImage {
  questionId: string;
  imageUrl: string;
}

export function listMissingImages(scope: UserScope, attempt: LocalAttempt): QuestionImage[] {
  const questions = scope.getInstance(createAttemptStore).getQuestions(attempt.testId);
  return questions.flatMap(({ id, imageUrl }) =>
    imageUrl === null || attempt.downloadedImageIds.includes(id)
      ? []
      : [{ questionId: id, imageUrl }],
  );
}

/** Downloads in question order, one at a time, so that answers are not held up on a slow link. */
export async function downloadMissingImages(
  scope: UserScope,
  attempt: LocalAttempt,
): Promise<void> {
  const { fileStore, mediaStore } = scope.services;
  const store = scope.getInstance(createAttemptStore);
  const { testId } = attempt;
  const failedIds: string[] = [];

  for (const { questionId, imageUrl } of listMissingImages(scope, attempt)) {
    if (store.getAttempt(testId) === undefined) {
      return;
    }
    try {
      const address = await mediaStore.getUrl(imageUrl);
      await fileStore.download(address, store.getImagePath(testId, questionId));
      store.updateAttempt(testId, current => ({
        ...current,
        downloadedImageIds: [...current.downloadedImageIds, questionId],
      }));
    } catch {
      failedIds.push(questionId);
    }
  }
  if (failedIds.length > 0) {
    throw new Error(`image download failed for questions [${failedIds.join(', ')}]`);
  }
}
