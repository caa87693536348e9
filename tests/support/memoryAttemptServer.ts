import {
  AppError,
  HOUR_MS,
  type Attempt,
  type AttemptResponses,
  type KeyedQuestion,
  type Test,
} from '@lamplight/domain';
import { createStore } from 'zustand/vanilla';
import { buildAttempt } from '../../functions/src/tests/buildAttempt';
import { createFinalization } from '../../functions/src/tests/finalization';
import type { Paper } from '../../functions/src/tests/paper';
import type { CallFunction } from '../../src/services/firebase/callables';
import type { AttemptServer } from './simulatedDevice';

export const TEST_ID = 'test';
export const STUDENT_ID = 'asha';

/**
 * The callables and the write rule for one attempt, in memory and on `Date.now()`, so that tests
 * can use fake timers. By default the test lasts 10 minutes, with penalty 1.
 */
export function createMemoryAttemptServer(
  questions: KeyedQuestion[],
  settings: Partial<Test> = {},
) {
  const test = {
    id: TEST_ID,
    title: 'Weekly test',
    closesAt: Date.now() + 3 * HOUR_MS,
    durationMin: 10,
    negativeMark: 1,
    questionCount: questions.length,
    sections: [],
    ...settings,
  } as Test;
  const paper = { questions, answerKey: { keyVersion: 1 } } as Paper;
  const database = createStore<{ attempt: Attempt | null }>(() => ({ attempt: null }));

  const getAttempt = (): Attempt => database.getState().attempt!;
  const isWritable = (): boolean =>
    getAttempt().status === 'in_progress' && Date.now() < getAttempt().deadline;

  function updateAttempt(fields: Partial<Attempt>): void {
    database.setState({ attempt: { ...getAttempt(), ...fields } });
  }

  function mergeResponses(changes: AttemptResponses): void {
    const { answers, flags, timeSpentMs } = getAttempt();
    updateAttempt({
      answers: { ...answers, ...changes.answers },
      flags: { ...flags, ...changes.flags },
      timeSpentMs: { ...timeSpentMs, ...changes.timeSpentMs },
    });
  }

  function finalize(): Attempt {
    if (getAttempt().status === 'in_progress') {
      updateAttempt(createFinalization(getAttempt(), paper, Date.now()));
    }
    return getAttempt();
  }

  type Request = AttemptResponses & { deviceId: string };
  const callables: Record<string, (request: Request) => unknown> = {
    getServerTime: () => ({ serverTime: Date.now() }),
    startAttempt({ deviceId }) {
      if (database.getState().attempt === null) {
        updateAttempt(buildAttempt(test, { id: STUDENT_ID, name: 'Asha' }, deviceId, Date.now()));
      } else if (isWritable()) {
        updateAttempt({ deviceId });
      } else {
        finalize();
      }
      return { attempt: getAttempt(), questions, sections: test.sections, serverTime: Date.now() };
    },
    submitAttempt(request) {
      if (isWritable()) {
        if (request.deviceId !== getAttempt().deviceId) {
          throw new AppError('device_inactive', `deviceId ${request.deviceId} is not active`);
        }
        mergeResponses(request);
      }
      return { attempt: finalize() };
    },
    finalizeAttempt: () =>
      isWritable()
        ? { outcome: 'not_due', serverTime: Date.now() }
        : { outcome: 'finalized', attempt: finalize() },
  };

  const attempts: AttemptServer['attempts'] = {
    fetchAttempt: async () => getAttempt(),
    async saveResponses({ deviceId }, changes) {
      if (!isWritable() || deviceId !== getAttempt().deviceId) {
        throw new AppError('permission_denied', `the write from ${deviceId} is denied`);
      }
      mergeResponses(changes);
    },
    subscribeToTakeover:
      ({ deviceId }) =>
      observer => {
        function emitTakeover(): void {
          if (getAttempt().deviceId !== deviceId) {
            observer.onData(getAttempt());
          }
        }
        Promise.resolve().then(emitTakeover);
        return database.subscribe(emitTakeover);
      },
  };

  const callFunction = (async (name: string, request: Request) =>
    callables[name]!(request)) as unknown as CallFunction;
  return { callFunction, attempts, getAttempt };
}
