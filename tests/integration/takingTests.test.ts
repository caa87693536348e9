import type { Subscription } from '../../src/services/types';
import { STORED_ATTEMPT_DEVICE_ID } from '../../dev/testDocuments';
import { expectErrorCode, setUpBackend, waitUntil } from '../support/integration';
import { createStartedScenario, createTestScenario } from '../support/testScenario';

// The app's attempt service against the real rules.

const backend = setUpBackend();
const NO_CHANGES = { answers: {}, flags: {}, timeSpentMs: {} };

function recordValues<Data>(subscribe: Subscription<Data>) {
  const values: Data[] = [];
  subscribe({ onData: data => values.push(data), onError: () => undefined });
  return values;
}

async function startOnClient() {
  const scenario = await createStartedScenario(backend);
  const { attempts } = await backend.signIn(scenario.student);
  const writer = {
    testId: scenario.test.id,
    studentId: scenario.student.id,
    deviceId: STORED_ATTEMPT_DEVICE_ID,
  };
  return { ...scenario, attempts, writer };
}

it('keeps the saved answers when a write changes none', async () => {
  const { attempts, writer, getAttempt } = await startOnClient();
  await attempts.saveResponses(writer, { ...NO_CHANGES, answers: { q1: 2 } });

  await attempts.saveResponses(writer, { ...NO_CHANGES, flags: { q2: true } });

  expect(await getAttempt()).toMatchObject({ answers: { q1: 2 }, flags: { q2: true } });
});

it('rejects a write from a replaced device', async () => {
  const { attempts, writer, startAttempt } = await startOnClient();
  await startAttempt('tablet');
  await expectErrorCode(
    attempts.saveResponses(writer, { ...NO_CHANGES, answers: { q1: 2 } }),
    'permission_denied',
  );
});

it("emits a takeover, and none of the device's own writes", async () => {
  const { attempts, writer, startAttempt } = await startOnClient();
  const values = recordValues(attempts.subscribeToTakeover(writer));
  await waitUntil(() => values.length > 0);

  await attempts.saveResponses(writer, { ...NO_CHANGES, answers: { q1: 2 } });
  await startAttempt('tablet');

  await waitUntil(() => values.at(-1));
  expect(values.map(attempt => attempt?.deviceId)).toEqual([undefined, 'tablet']);
});

it('emits null to a parent whose ward has no attempt', async () => {
  const { student, test } = await createTestScenario(backend);
  const parent = await backend.createUser('parent', { wardIds: [student.id] });
  const { attempts } = await backend.signIn(parent);

  const values = recordValues(attempts.subscribeToWardAttempt(test.id, student.id));

  await waitUntil(() => values.length > 0);
  expect(values).toEqual([null]);
});
