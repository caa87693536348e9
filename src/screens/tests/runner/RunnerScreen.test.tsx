import { MINUTE_MS, SECOND_MS, type Test } from '@lamplight/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryAttemptServer, TEST_ID } from '../../../../tests/support/memoryAttemptServer';
import { buildQuestions } from '../../../../tests/support/questionFixtures';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import * as textModule from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/types';
import { createAttemptActions } from '../../../store/attempts/attemptActions';
import { createAttemptSync } from '../../../store/attempts/attemptSync';
import { hideToast } from '../../../store/toastStore';
import { useLocalAttempt } from '../common/useLocalAttempt';
import { RunnerScreen } from './RunnerScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(hideToast);
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function StartedRunner() {
  const props = { route: { params: { testId: TEST_ID } } } as ScreenProps<'TestRunner'>;
  return useLocalAttempt(TEST_ID) && <RunnerScreen {...props} />;
}

/** No sync loop runs, so every answer stays unsynced. */
async function renderRunner(settings: Partial<Test> = {}, setScreenAwake = jest.fn()) {
  const { callFunction } = createMemoryAttemptServer(buildQuestions(6), settings);
  const { scope } = await renderWithServices(<StartedRunner />, {
    services: { callFunction, deviceSettings: { setScreenAwake } },
  });
  await act(() => scope.getInstance(createAttemptSync).startAttempt(TEST_ID));
  return scope;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const selectFirstOption = () => fireEvent.press(screen.getByRole('radio', { name: /^A\./ }));

it('re-renders only the countdown on a tick', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await renderRunner();
  renderText.mockClear();

  await advanceTime(SECOND_MS);

  expect(renderText.mock.calls.map(([props]) => props.children).join('')).toBe('09:59');
});

it('follows a correction of the server clock', async () => {
  const { serverClock } = await renderRunner();
  act(() => serverClock.setTime(serverClock.getTime() + 7 * MINUTE_MS));
  expect(screen.getByRole('timer', { name: '03:00 left' })).toBeOnTheScreen();
});

it.each([
  [5, '5 minutes left.'],
  [9, 'Less than a minute left.'],
])('warns after %d of 10 minutes', async (elapsedMin, message) => {
  await renderRunner();
  await advanceTime(elapsedMin * MINUTE_MS - SECOND_MS);
  await advanceTime(SECOND_MS);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('gives no 5-minute warning at the start of a 3-minute test', async () => {
  await renderRunner({ durationMin: 3 });
  await advanceTime(SECOND_MS);
  expect(screen.queryByText(/minutes left/)).toBeNull();
});

it('removes the options at zero', async () => {
  await renderRunner({ durationMin: 1 });
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("Time's up")).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('clears an answer', async () => {
  await renderRunner();
  selectFirstOption();
  pressButton('Clear answer');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('does not call an unacknowledged answer saved', async () => {
  await renderRunner();
  selectFirstOption();
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  const setScreenAwake = jest.fn();
  await renderRunner({}, setScreenAwake);
  expect(setScreenAwake).toHaveBeenLastCalledWith(true);
});

describe('with two timed sections', () => {
  const sections = ['Nursing', 'Aptitude'].map(title => ({
    title,
    questionCount: 3,
    durationMin: 5,
  }));

  it('lists only the running section in the palette', async () => {
    await renderRunner({ sections });
    pressButton('All questions');
    expect(screen.getAllByRole('button', { name: /^Question \d:/ })).toHaveLength(3);
  });

  it('replaces the question when its section ends', async () => {
    await renderRunner({ sections });
    await advanceTime(5 * MINUTE_MS);
    expect(screen.getByText('Aptitude has started')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('opens the next section with no way back', async () => {
    await renderRunner({ sections });
    await advanceTime(5 * MINUTE_MS);
    pressButton('Open section 2');
    expect(screen.getByText('Question text 4')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });

  it('counts down to the deadline while a submission is queued', async () => {
    const scope = await renderRunner({ sections });
    act(() => scope.getInstance(createAttemptActions).submitAttempt(TEST_ID));
    expect(screen.getByRole('timer', { name: '10:00 left' })).toBeOnTheScreen();
  });
});

describe('after answering, skipping and flagging', () => {
  beforeEach(async () => {
    await renderRunner();
    selectFirstOption();
    pressButton('Next');
    pressButton('Next');
    pressButton('Flag question');
    pressButton('Next');
    selectFirstOption();
    pressButton('Flag question');
    pressButton('All questions');
  });

  it('shows the five states in the palette', () => {
    const cells = screen.getAllByRole('button', { name: /^Question \d:/ });
    expect(cells.map(cell => cell.props.accessibilityLabel)).toEqual([
      'Question 1: Answered',
      'Question 2: Not answered',
      'Question 3: Flagged',
      'Question 4: Answered, flagged',
      'Question 5: Not visited',
      'Question 6: Not visited',
    ]);
  });

  it('opens a question from the palette', () => {
    pressButton('Question 6: Not visited');
    expect(screen.getByText('Question text 6')).toBeOnTheScreen();
  });

  it('shows the counts before submitting', () => {
    pressButton('Submit test');
    for (const label of ['Answered: 2', 'Not answered: 4', 'Flagged: 2']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});
