import type { Attempt, Question } from '@lamplight/domain';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';
import { findLostAnswerIds, type LocalAttempt } from './localAttempt';

export interface AttemptState {
  /** The attempts in progress, by test ID. */
  attempts: Record<string, LocalAttempt>;
  /** By test ID, the one-based numbers of the questions whose answer was not scored. */
  lostQuestionNumbers: Record<string, number[]>;
  /** The test whose runner is open, so that the app returns to it after a kill. */
  openTestId: string | null;
}

export interface AttemptStore extends StoreApi<AttemptState> {
  getAttempt(testId: string): LocalAttempt | undefined;
  getQuestions(testId: string): Question[];
  getImagePath(testId: string, questionId: string): string;
  addAttempt(attempt: LocalAttempt, questions: Question[]): void;
  /** Does nothing once the attempt has been removed. */
  updateAttempt(testId: string, update: (attempt: LocalAttempt) => LocalAttempt): void;
  /** Removes the attempt, and records the answers that `finalizedAttempt` lacks. */
  removeAttempt(testId: string, finalizedAttempt: Attempt | null): void;
}

export function createAttemptStore({ storage, services, fileDirectory }: UserScope): AttemptStore {
  const store = createPersistedStore<AttemptState>(storage, {
    name: 'attempts',
    version: 1,
    initialState: { attempts: {}, lostQuestionNumbers: {}, openTestId: null },
  });
  // Each paper has its own entry, so that a tap does not serialize the questions again.
  const paperStores = new Map<string, StoreApi<{ questions: Question[] }>>();

  const getPaperName = (testId: string): string => `papers/${testId}`;
  const getImageDirectory = (testId: string): string => `${fileDirectory}/attempts/${testId}`;
  const getAttempt = (testId: string): LocalAttempt | undefined =>
    store.getState().attempts[testId];
  const getQuestions = (testId: string): Question[] => getPaperStore(testId).getState().questions;

  function getPaperStore(testId: string): StoreApi<{ questions: Question[] }> {
    const paperStore =
      paperStores.get(testId) ??
      createPersistedStore<{ questions: Question[] }>(storage, {
        name: getPaperName(testId),
        version: 1,
        initialState: { questions: [] },
      });
    paperStores.set(testId, paperStore);
    return paperStore;
  }

  function setAttempt(attempt: LocalAttempt): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [attempt.testId]: attempt } }));
  }

  function removeAttempt(testId: string, finalizedAttempt: Attempt | null): void {
    const { attempts, lostQuestionNumbers } = store.getState();
    const { [testId]: attempt, ...otherAttempts } = attempts;
    if (attempt === undefined) {
      return;
    }
    const lostIds = finalizedAttempt ? findLostAnswerIds(attempt, finalizedAttempt) : [];
    const lostNumbers = getQuestions(testId).flatMap(({ id }, index) =>
      lostIds.includes(id) ? [index + 1] : [],
    );
    store.setState({
      attempts: otherAttempts,
      ...(lostNumbers.length > 0 && {
        lostQuestionNumbers: { ...lostQuestionNumbers, [testId]: lostNumbers },
      }),
    });
    paperStores.delete(testId);
    // Sign-out removes whatever a failure here leaves behind.
    Promise.allSettled([
      storage.removeItem(getPaperName(testId)),
      services.fileStore.remove(getImageDirectory(testId)),
    ]);
  }

  // "Continue here" downloads an unreadable paper again.
  for (const attempt of Object.values(store.getState().attempts)) {
    if (getQuestions(attempt.testId).length === 0) {
      setAttempt({ ...attempt, status: 'inactive' });
    }
  }

  return {
    ...store,
    getAttempt,
    getQuestions,
    getImagePath: (testId, questionId) => `${getImageDirectory(testId)}/${questionId}.jpg`,
    addAttempt(attempt, questions) {
      getPaperStore(attempt.testId).setState({ questions });
      setAttempt(attempt);
    },
    updateAttempt(testId, update) {
      const attempt = getAttempt(testId);
      if (attempt !== undefined) {
        setAttempt(update(attempt));
      }
    },
    removeAttempt,
  };
}
