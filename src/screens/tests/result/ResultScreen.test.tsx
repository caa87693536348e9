import { MINUTE_MS, type Attempt, type Role, type Test } from '@lamplight/domain';
import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import type { ScreenProps } from '../../../navigation/types';
import { createConstantSubscription } from '../../../services/subscription';
import { ResultScreen } from './ResultScreen';

jest.mock('../../performance/RankChangeBadges', () => ({ RankChangeBadges: () => null }));

const rankedTest = {
  id: 'test',
  batchId: 'morning',
  title: 'Weekly test',
  status: 'ranked',
  closesAt: 1,
  rankedAt: 2,
} as Test;

const soleAttempt = {
  testId: 'test',
  testTitle: 'Weekly test',
  studentId: 'asha',
  studentName: 'Asha Verma',
  status: 'submitted',
  startedAt: 0,
  submittedAt: 4 * MINUTE_MS,
  deadline: 10 * MINUTE_MS,
  questionCount: 3,
  totalMarks: 12,
  negativeMark: 1,
  score: -3,
  correctCount: 0,
  wrongCount: 3,
  unansweredCount: 0,
  subjectScores: [],
  rank: 1,
  attemptCount: 1,
  percentile: null,
  averageScore: -3,
  regradeNotice: null,
} as unknown as Attempt;

function renderResult(role: Role, attempt: Attempt | null = soleAttempt, test = rankedTest) {
  const props = {
    route: { params: { testId: 'test', studentId: 'asha' } },
  } as ScreenProps<'Result'>;
  const subscribe = () => createConstantSubscription(attempt);
  return renderWithServices(<ResultScreen {...props} />, {
    profile: { role, id: role === 'student' ? 'asha' : role },
    services: {
      tests: { subscribeToTest: () => createConstantSubscription(test) },
      attempts: { subscribeToAttempt: subscribe, subscribeToWardAttempt: subscribe },
    },
  });
}

it('shows a negative score', async () => {
  await renderResult('student');
  expect(screen.getByLabelText('Score −3 of 12')).toBeOnTheScreen();
});

it('shows the time taken', async () => {
  await renderResult('student');
  expect(screen.getByText('Took 4 min of 10 min')).toBeOnTheScreen();
});

it('counts a bonus question apart from the correct, wrong and skipped ones', async () => {
  await renderResult('student', { ...soleAttempt, wrongCount: 2 });
  expect(screen.getByText('1 bonus')).toBeOnTheScreen();
});

it('shows no percentile for a sole attempt', async () => {
  await renderResult('student');
  expect(screen.getByLabelText('Rank 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Percentile: —')).toBeOnTheScreen();
});

it('shows no accuracy for a blank attempt', async () => {
  await renderResult('student', { ...soleAttempt, score: 0, wrongCount: 0, unansweredCount: 3 });
  expect(screen.getByLabelText('Accuracy: —')).toBeOnTheScreen();
});

it("announces the rank for the test's closing time, which may have been extended", async () => {
  const closesAt = Date.parse('2099-01-12T21:00+05:30');
  await renderResult(
    'student',
    { ...soleAttempt, rank: null, closesAt: 1 },
    { ...rankedTest, status: 'published', rankedAt: null, closesAt },
  );
  expect(screen.getByText('Mon 12 Jan 2099, 9:00 pm')).toBeOnTheScreen();
});

it('says what a regrade changed', async () => {
  const regradeNotice = { previousScore: 2, previousRank: 2, questionIds: ['q1'] };
  await renderResult('student', { ...soleAttempt, regradeNotice });
  expect(
    screen.getByText('The score went from 2 to −3. The rank went from 2 to 1.'),
  ).toBeOnTheScreen();
});

it('offers a parent no way to the questions', async () => {
  await renderResult('parent');
  expect(screen.getByText('Asha Verma')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Review|Practise/ })).toBeNull();
});

it('tells a parent that the ward did not take the test', async () => {
  await renderResult('parent', null);
  expect(screen.getByText('Not taken')).toBeOnTheScreen();
});

it('offers a teacher the review but no practice', async () => {
  await renderResult('teacher');
  expect(screen.getByRole('button', { name: 'Review answers' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Practise/ })).toBeNull();
});
