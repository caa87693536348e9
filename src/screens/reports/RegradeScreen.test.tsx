import { AppError } from '@lamplight/domain';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { ANSWER_KEY, createReportServices } from '../../../tests/support/reportFixtures';
import { RegradeScreen } from './RegradeScreen';

const TARGET = { testId: 'mock', questionId: 'q2' };
const PREVIEW = {
  attemptCount: 10,
  increasedScoreCount: 8,
  decreasedScoreCount: 1,
  changedRankCount: 4,
  previousAverageScore: 2.5,
  averageScore: 6,
};

async function renderRegrade(regradeQuestion = jest.fn(async () => undefined)) {
  const handlers = { previewRegrade: async () => PREVIEW, regradeQuestion };
  const callFunction = (name, input) => handlers[name]?.(input) ?? new Promise(() => undefined);
  const navigation = { goBack: jest.fn() };
  const services = { ...createReportServices(), callFunction };
  let keyObserver;
  services.tests.subscribeToAnswerKey = () => observer => {
    keyObserver = observer;
    observer.onData(ANSWER_KEY);
    return () => undefined;
  };
  const changeStoredKey = fields =>
    act(() =>
      keyObserver.onData({
        ...ANSWER_KEY,
        keys: { ...ANSWER_KEY.keys, q2: { ...ANSWER_KEY.keys.q2, ...fields } },
      }),
    );
  await renderWithServices(<RegradeScreen route={{ params: TARGET }} navigation={navigation} />, {
    profile: { role: 'teacher' },
    services,
  });
  await screen.findByText('Text of q2');
  return { regradeQuestion, navigation, changeStoredKey };
}

const getOption = letter => screen.getByRole('checkbox', { name: new RegExp(`^${letter}\\.`) });
const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

function expectRegrade(regradeQuestion, key) {
  return waitFor(() =>
    expect(regradeQuestion).toHaveBeenCalledWith({
      ...TARGET,
      correctIndexes: [0],
      isBonus: false,
      explanation: 'Because.',
      ...key,
    }),
  );
}

it('disables the preview until something changes', async () => {
  await renderRegrade();

  expect(screen.getByRole('button', { name: 'Preview changes' })).toBeDisabled();
});

it('shows the preview without regrading', async () => {
  const { regradeQuestion } = await renderRegrade();
  fireEvent.press(getOption('C'));

  await pressButton('Preview changes');

  expect(await screen.findByLabelText('Scores go up: 8')).toBeOnTheScreen();
  expect(regradeQuestion).not.toHaveBeenCalled();
});

it('regrades with several accepted options after confirmation', async () => {
  const { regradeQuestion } = await renderRegrade();
  fireEvent.press(getOption('C'));
  await pressButton('Preview changes');

  await pressButton('Regrade');

  await expectRegrade(regradeQuestion, { correctIndexes: [0, 2] });
});

it('makes a bonus after every option was cleared', async () => {
  const { regradeQuestion } = await renderRegrade();
  fireEvent.press(getOption('A'));
  fireEvent.press(screen.getByRole('switch', { name: 'Make it a bonus' }));
  await pressButton('Preview changes');

  await pressButton('Regrade');

  await expectRegrade(regradeQuestion, { isBonus: true });
});

it('requires an accepted option', async () => {
  await renderRegrade();
  fireEvent.press(getOption('A'));

  await pressButton('Preview changes');

  expect(await screen.findByText(/^Tick at least one option/)).toBeOnTheScreen();
});

it('saves a new explanation without a preview', async () => {
  const { regradeQuestion } = await renderRegrade();
  fireEvent.changeText(screen.getByLabelText('Explanation'), 'A clearer reason.');

  await pressButton('Save explanation');

  await expectRegrade(regradeQuestion, { explanation: 'A clearer reason.' });
});

it("keeps a colleague's regrade when it saves an explanation", async () => {
  const { regradeQuestion, changeStoredKey } = await renderRegrade();
  fireEvent.changeText(screen.getByLabelText('Explanation'), 'A clearer reason.');
  changeStoredKey({ correctIndexes: [2] });

  await pressButton('Save explanation');

  await expectRegrade(regradeQuestion, { correctIndexes: [2], explanation: 'A clearer reason.' });
});

it('reports a failed regrade and keeps the preview', async () => {
  await renderRegrade(() => Promise.reject(new AppError('timeout', 'no response')));
  fireEvent.press(getOption('C'));
  await pressButton('Preview changes');

  await pressButton('Regrade');

  expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Key: from A to A, C')).toBeOnTheScreen();
});

it('returns to the previous screen after saving', async () => {
  const { navigation } = await renderRegrade();
  fireEvent.changeText(screen.getByLabelText('Explanation'), 'A clearer reason.');

  await pressButton('Save explanation');

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
});
