import { screen } from '@testing-library/react-native';
import { buildRankedTest, buildResult } from '../../../tests/support/performanceFixtures';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { PerformanceSummary } from './PerformanceSummary';

const TESTS_BY_BATCH_ID = { morning: buildRankedTest(1), evening: buildRankedTest(2) };

function buildStudentRank(batchId) {
  const test = TESTS_BY_BATCH_ID[batchId];
  return {
    batchId,
    studentId: 'asha',
    studentName: 'Asha Verma',
    rank: 1,
    testCount: 1,
    personalBest: null,
    lastTestAt: test.closesAt,
    recentResults: [buildResult(test)],
  };
}

function renderSummary(batchIds) {
  const performance = {
    subscribeToStudentEnrolments: () =>
      createConstantSubscription(batchIds.map(batchId => ({ batchId, enrolledAt: 0 }))),
    subscribeToStudentRanks: () => createConstantSubscription(batchIds.map(buildStudentRank)),
    subscribeToLeaderboard: batchId =>
      createConstantSubscription({ tests: [TESTS_BY_BATCH_ID[batchId]] }),
  };
  const batches = {
    subscribeToBatches: ids =>
      createConstantSubscription(ids.map(id => ({ id, name: `Batch ${id}` }))),
  };
  return renderWithServices(<PerformanceSummary />, {
    profile: { batchIds },
    services: { performance, batches },
  });
}

it('names the batch with the latest result for a student of two batches', async () => {
  await renderSummary(['morning', 'evening']);
  expect(screen.getByText('Batch evening')).toBeOnTheScreen();
});

it('names no batch for a student of one batch', async () => {
  await renderSummary(['morning']);
  expect(screen.getByRole('button', { name: /^See all/ })).toBeOnTheScreen();
  expect(screen.queryByText('Batch morning')).toBeNull();
});
