import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createReportServices, OPEN_TEST, QUESTIONS } from '../../../tests/support/reportFixtures';
import { createConstantSubscription } from '../../services/subscription';
import { ReviewScreen } from '../tests/review/ReviewScreen';

const ATTEMPT = {
  studentName: 'Zoya Khan',
  status: 'submitted',
  answers: { q1: 1 },
  flags: {},
  timeSpentMs: { q1: 40_000 },
  regradeNotice: null,
};

/** The test is still open, so a student could not read its key. */
async function renderReview() {
  const { tests } = createReportServices(OPEN_TEST, null);
  const subscribeToAttempt = (_testId, studentId) =>
    createConstantSubscription(studentId === 'zoya' ? ATTEMPT : null);
  await renderWithServices(
    <ReviewScreen route={{ params: { testId: 'mock', studentId: 'zoya' } }} />,
    {
      profile: { id: 'meera', role: 'teacher' },
      services: {
        tests: { ...tests, fetchQuestions: async () => QUESTIONS },
        attempts: { subscribeToAttempt },
      },
    },
  );
  await screen.findByText('Text of q1');
}

it('names the student', async () => {
  await renderReview();
  expect(screen.getByText('Zoya Khan')).toBeOnTheScreen();
});

it("marks the student's wrong answer", async () => {
  await renderReview();
  expect(screen.getByLabelText(/^B\. Calcium, wrong option/)).toBeOnTheScreen();
});

it('shows the explanation before the key is released to students', async () => {
  await renderReview();
  expect(screen.getByText('Because.')).toBeOnTheScreen();
});

it('offers no way to ask a doubt', async () => {
  await renderReview();
  expect(screen.queryByRole('button', { name: 'Ask a doubt' })).toBeNull();
});
