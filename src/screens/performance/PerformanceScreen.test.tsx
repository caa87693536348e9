import { AppError, type Attempt, type Leaderboard } from '@lamplight/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildRankedTest, buildResult } from '../../../tests/support/performanceFixtures';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import type { ScreenProps } from '../../navigation/types';
import type { PerformanceService } from '../../services/firebase/performance';
import { createConstantSubscription } from '../../services/subscription';
import { PerformanceScreen } from './PerformanceScreen';

jest.mock('../../hooks/useAttendancePercentage', () => ({
  useAttendancePercentage: () => ({ status: 'content', data: 91 }),
}));

// FlashList updates its state on a timer after layout, which would happen outside act().
jest.useFakeTimers();

const PARENT = { id: 'sunita', role: 'parent' as const, batchIds: [], wardBatchIds: ['morning'] };
const TEST_COUNTS_BY_BATCH_ID: Record<string, number> = { morning: 12, evening: 2 };
const SUBJECT_SCORES = [
  {
    subject: 'Anatomy',
    correctCount: 1,
    wrongCount: 4,
    unansweredCount: 0,
    score: 0,
    totalMarks: 5,
  },
];

function buildLeaderboard(batchId: string): Leaderboard {
  const tests = Array.from({ length: TEST_COUNTS_BY_BATCH_ID[batchId]! }, (_, index) =>
    buildRankedTest(index + 1),
  );
  return { id: batchId, rows: [], rankedCount: 0, tests };
}

function renderScreen(overrides: Partial<PerformanceService> = {}, profile = {}) {
  const performance: Partial<PerformanceService> = {
    subscribeToStudentEnrolments: (studentId, batchIds) =>
      createConstantSubscription(
        batchIds.map(batchId => ({
          id: batchId,
          batchId,
          studentId,
          studentName: 'Asha Verma',
          enrolledAt: 0,
        })),
      ),
    subscribeToStudentRanks: () => createConstantSubscription([]),
    subscribeToLeaderboard: batchId => createConstantSubscription(buildLeaderboard(batchId)),
    subscribeToAttemptsSince: ({ batchId }) =>
      createConstantSubscription(
        buildLeaderboard(batchId).tests.map(
          test => buildResult(test, { subjectScores: SUBJECT_SCORES }) as Attempt,
        ),
      ),
    ...overrides,
  };
  const batches = {
    subscribeToBatches: (batchIds: string[]) =>
      createConstantSubscription(batchIds.map(id => ({ id, name: id })) as never[]),
  };
  const props = { route: { params: { studentId: 'asha' } } } as ScreenProps<'Performance'>;
  return renderWithServices(<PerformanceScreen {...props} />, {
    services: { performance, batches },
    profile,
  });
}

it('invites the student to take a test when none is ranked', async () => {
  await renderScreen({ subscribeToLeaderboard: () => createConstantSubscription(null) });
  expect(screen.getByRole('button', { name: 'See tests' })).toBeOnTheScreen();
});

it('reads the attempts of only the latest ten tests at first', async () => {
  const subscribeToAttemptsSince = jest.fn(() => createConstantSubscription([]));
  await renderScreen({ subscribeToAttemptsSince });
  expect(subscribeToAttemptsSince.mock.calls).toEqual([
    [expect.anything(), buildRankedTest(3).closesAt, expect.any(Number)],
  ]);
});

it.each([
  ['Last 5', 5],
  ['All tests', 12],
])('charts the range "%s" as %s tests', async (name, testCount) => {
  await renderScreen();
  fireEvent.press(screen.getByRole('radio', { name }));
  expect(screen.getByRole('img', { name: `Score chart, ${testCount} tests` })).toBeOnTheScreen();
});

it('keeps the metric when the range changes', async () => {
  await renderScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Rank' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Last 5' }));
  expect(screen.getByRole('img', { name: 'Rank chart, 5 tests' })).toBeOnTheScreen();
});

it('charts the batch that the switcher selects', async () => {
  await renderScreen({}, { batchIds: ['morning', 'evening'] });
  fireEvent.press(screen.getByRole('radio', { name: 'evening' }));
  expect(screen.getByRole('img', { name: 'Score chart, 2 tests' })).toBeOnTheScreen();
});

it('offers Retry when the attempts fail to load', async () => {
  await renderScreen({
    subscribeToAttemptsSince: () => observer => {
      observer.onError(new AppError('unknown', 'read failed'));
      return () => undefined;
    },
  });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it("names a ward's weakest subjects without offering practice", async () => {
  await renderScreen({}, { ...PARENT, wardIds: ['asha'] });
  expect(screen.getByText('Weakest subjects')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Practise/ })).toBeNull();
});

it('shows nothing of a student who is no longer a ward', async () => {
  await renderScreen({}, { ...PARENT, wardIds: ['rohan'] });
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
