import { HOUR_MS, MINUTE_MS, type Test } from '@lamplight/domain';
import { act, screen } from '@testing-library/react-native';
import { createMemoryAttemptServer, TEST_ID } from '../../../../tests/support/memoryAttemptServer';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { buildQuestions } from '../../../../tests/support/questionFixtures';
import { createAttemptSync } from '../../../store/attempts/attemptSync';
import { useLocalAttempt } from '../common/useLocalAttempt';
import { InProgressCard, OpenTestCard } from './TestCards';
import { createInProgressItem } from './testItems';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function StartedCard() {
  const attempt = useLocalAttempt(TEST_ID);
  return attempt && <InProgressCard item={createInProgressItem({ ...attempt, answers: {} })} />;
}

it('counts down the running section of an attempt in progress', async () => {
  const sections = ['A', 'B'].map(title => ({ title, questionCount: 2, durationMin: 5 }));
  const { callFunction } = createMemoryAttemptServer(buildQuestions(4), { sections });
  const { scope } = await renderWithServices(<StartedCard />, { services: { callFunction } });
  await act(() => scope.getInstance(createAttemptSync).startAttempt(TEST_ID));

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(screen.getByText('Section 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '04:00 left' })).toBeOnTheScreen();
});

it.each([
  [['morning'], 0],
  [['morning', 'evening'], 1],
])('names the batch only for a student in several: %j', async (batchIds, expectedCount) => {
  const test = {
    title: 'Weekly test',
    batchName: 'Morning',
    closesAt: Date.now() + HOUR_MS,
  } as Test;
  await renderWithServices(<OpenTestCard test={test} />, { profile: { batchIds } });
  expect(screen.queryAllByText('Morning')).toHaveLength(expectedCount);
});
