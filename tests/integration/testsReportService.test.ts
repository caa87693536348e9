import { setUpBackend } from '../support/integration';
import { createTestScenario } from '../support/testScenario';

const backend = setUpBackend();

function readFirstValue(subscribe) {
  let unsubscribe;
  return new Promise((onData, onError) => {
    unsubscribe = subscribe({ onData, onError });
  }).finally(() => unsubscribe());
}

it('counts the started and the submitted attempts for the teacher', async () => {
  const { addSubmissions, startAttempt, teacher, test } = await createTestScenario(backend);
  await addSubmissions([{}, {}]);
  await startAttempt();
  const { testReports } = await backend.signIn(teacher);

  expect(await readFirstValue(testReports.subscribeToAttemptCounts(test))).toEqual({
    startedCount: 3,
    submittedCount: 2,
  });
});

it('gives the teacher a null report before ranking', async () => {
  const { teacher, test } = await createTestScenario(backend);
  const { testReports } = await backend.signIn(teacher);

  expect(await readFirstValue(testReports.subscribeToReport(test.id))).toBeNull();
});
