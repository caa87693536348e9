import type { KeyedQuestion, Test } from '@lamplight/domain';
import { createMemoryAttemptServer, STUDENT_ID, TEST_ID } from './memoryAttemptServer';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { buildQuestions } from './questionFixtures';
import type { ServiceOverrides } from './testServices';

// For unit tests of the attempt sync. They need Jest's fake timers.

export { TEST_ID };

interface ScenarioOptions extends Partial<Test> {
  questions?: KeyedQuestion[];
  services?: ServiceOverrides;
  clockOffsetMs?: number;
}

export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A device that has started a 10-minute test of 50 questions, each with 4 marks and the key A. */
export async function startScenario({
  questions = buildQuestions(50),
  services,
  clockOffsetMs,
  ...settings
}: ScenarioOptions = {}) {
  const server = createMemoryAttemptServer(questions, settings);

  async function startOnNewDevice(): Promise<SimulatedDevice> {
    const options = { studentId: STUDENT_ID, server, services, clockOffsetMs };
    const device = await createSimulatedDevice(options);
    await device.app.sync.startAttempt(TEST_ID);
    await advanceTime();
    return device;
  }
  return { server, device: await startOnNewDevice(), startOnNewDevice };
}

/** Chooses each option by question index, and lets the sync run after each. */
export async function answerQuestions(
  { app }: SimulatedDevice,
  optionIndexes: Record<number, number | null>,
): Promise<void> {
  for (const [questionIndex, optionIndex] of Object.entries(optionIndexes)) {
    app.actions.openQuestion(TEST_ID, Number(questionIndex));
    app.actions.selectOption(TEST_ID, optionIndex);
    await advanceTime();
  }
}

export function getLocalAttempt({ app }: SimulatedDevice) {
  return app.store.getAttempt(TEST_ID);
}

export function getLostQuestionNumbers({ app }: SimulatedDevice) {
  return app.store.getState().lostQuestionNumbers[TEST_ID];
}
