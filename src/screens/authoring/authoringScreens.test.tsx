import { AppError, HOUR_MS, SECOND_MS } from '@lamplight/domain';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDraft,
  buildDraftQuestion,
  buildDraftQuestions,
  formatPaper,
} from '../../../tests/support/draftFactory';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createMemoryStorage } from '../../../tests/support/testServices';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { createConstantSubscription } from '../../services/subscription';
import { createDraftStore } from '../../store/drafts/draftStore';
import { KeyGridScreen } from './editor/KeyGridScreen';
import { TestEditorScreen } from './editor/TestEditorScreen';
import { ImportScreen } from './import/ImportScreen';
import { QuestionEditorScreen } from './question/QuestionEditorScreen';
import { TeacherTestsScreen } from './TeacherTestsScreen';
import { TestActions } from './TestActions';

const PROFILE = { id: 'meera', role: 'teacher', batchIds: ['batch'] };

// The list measures itself on animation frames, which would otherwise run after a test has ended.
jest.useFakeTimers();

function RoutedScreen({ component: Component, params }) {
  const navigation = useMainNavigation();
  // The test's navigator has no other screen to go to.
  const mockNavigation = { ...navigation, navigate: jest.fn(), goBack: jest.fn() };
  return (
    <NavigationContext value={mockNavigation}>
      <Component route={{ params }} navigation={mockNavigation} />
    </NavigationContext>
  );
}

async function renderDraftScreen(component, fields = {}, services = {}) {
  const draft = { ...buildDraft('meera', fields), id: 'draft' };
  const params = { draftId: 'draft', questionId: draft.content.questions[0]?.id };
  const { scope } = await renderWithServices(
    <RoutedScreen component={component} params={params} />,
    {
      profile: PROFILE,
      services: {
        testDrafts: { subscribeToDraft: () => createConstantSubscription(draft) },
        batches: { subscribeToBatches: () => createConstantSubscription([]) },
        ...services,
      },
    },
  );
  const { store, receiveDraft } = scope.getInstance(createDraftStore);
  act(() => receiveDraft('draft', draft));
  return { scope, getContent: () => store.getState().draft.content };
}

function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the editor', () => {
  it('reads 1/3 as a penalty', async () => {
    const { getContent } = await renderDraftScreen(TestEditorScreen, { questions: [] });
    type('Negative marks', '1/3');
    expect(getContent().negativeMark).toBe(1 / 3);
  });

  it('keeps a refused penalty in its field, with the reason', async () => {
    await renderDraftScreen(TestEditorScreen, { questions: [] });
    type('Negative marks', '1/8');
    expect(screen.getByLabelText('Negative marks')).toHaveDisplayValue('1/8');
    expect(screen.getByText('Use negative marks like 0, 0.25 or 1/3.')).toBeOnTheScreen();
  });

  it("replaces a typed penalty with a preset's", async () => {
    await renderDraftScreen(TestEditorScreen, { questions: [] });
    type('Negative marks', '2');
    press('DSSSB', 'radio');
    expect(screen.getByLabelText('Negative marks')).toHaveDisplayValue('0.25');
  });

  it('lists every problem in place of publishing', async () => {
    const questions = buildDraftQuestions(2).map(question => ({ ...question, correctIndex: null }));
    await renderDraftScreen(TestEditorScreen, { title: '', questions });
    press('Publish');
    expect(
      screen.getByRole('button', { name: 'Give the test a title., Settings' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Choose the correct option., Questions 1, 2' }),
    ).toBeOnTheScreen();
  });

  it('asks for a batch when the teacher no longer teaches the chosen one', async () => {
    await renderDraftScreen(TestEditorScreen, { batchId: 'former' });
    press('Publish');
    expect(screen.getByRole('button', { name: 'Choose a batch., Settings' })).toBeOnTheScreen();
  });

  it('gives a duplicated question the image that is still uploading', async () => {
    const { scope, getContent } = await renderDraftScreen(TestEditorScreen);
    const { store, setPendingImage } = scope.getInstance(createDraftStore);
    const image = { file: { path: 'ecg.jpg' }, errorCode: null };
    act(() => setPendingImage('draft', getContent().questions[0].id, image));
    press('Actions for question 1');
    press('Duplicate');
    expect(store.getState().draft.pendingImages[getContent().questions[1].id]).toEqual(image);
  });

  it('adds one blank question for a double tap', async () => {
    const { getContent } = await renderDraftScreen(TestEditorScreen);
    press('Write a question');
    press('Write a question');
    expect(getContent().questions).toHaveLength(4);
  });

  it('shows why publishing failed', async () => {
    const callFunction = () => Promise.reject(new AppError('timeout', 'no response'));
    await renderDraftScreen(TestEditorScreen, {}, { callFunction });
    press('Publish');
    press('Publish test');
    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  });
});

describe('the question form', () => {
  it('stores each keystroke', async () => {
    const { getContent } = await renderDraftScreen(QuestionEditorScreen);
    type('Option B', 'Br');
    expect(getContent().questions[0].options[1]).toBe('Br');
  });

  it('offers no seventh option', async () => {
    await renderDraftScreen(QuestionEditorScreen, {
      questions: [buildDraftQuestion(0, { options: [...'uvwxyz'] })],
    });
    expect(screen.queryByRole('button', { name: 'Add an option' })).toBeNull();
  });

  it('keeps the last two options', async () => {
    await renderDraftScreen(QuestionEditorScreen, {
      questions: [buildDraftQuestion(0, { options: ['x', 'y'] })],
    });
    expect(screen.queryByRole('button', { name: /Remove option/ })).toBeNull();
  });

  it('links to the settings when the camera is denied', async () => {
    const imagePicker = {
      pickImages: () => Promise.reject(new AppError('camera_denied', 'denied')),
    };
    await renderDraftScreen(QuestionEditorScreen, {}, { imagePicker });
    press('Take photo');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('the import', () => {
  async function checkText(text, fields = {}, services = {}) {
    const rendered = await renderDraftScreen(ImportScreen, fields, services);
    type('Or paste the paper', text);
    press('Check questions');
    return rendered;
  }

  it('counts the ready questions and those that need attention', async () => {
    await checkText(
      formatPaper(
        buildDraftQuestions(100).map((question, index) =>
          index < 3 ? { ...question, correctIndex: null } : question,
        ),
      ),
    );
    expect(screen.getByText('97 ready, 3 need attention')).toBeOnTheScreen();
  });

  it('cannot add a misread row before it is fixed', async () => {
    await checkText('Question,A,B,Answer\nWhich?,x, or not,y,A');
    expect(screen.getByRole('button', { name: 'Add 1 question' })).toBeDisabled();
  });

  it('resumes with its corrections after a restart', async () => {
    const storage = createMemoryStorage();
    await checkText('Question,A,B,Answer\nFirst?,x,y,\nSecond?,x,y,', {}, { storage });
    press('Remove: Line 2');
    press('B. y', 'radio');
    await act(() => jest.advanceTimersByTimeAsync(0));
    screen.unmount();

    await renderDraftScreen(ImportScreen, {}, { storage });

    expect(screen.getByText('1 question ready')).toBeOnTheScreen();
  });

  it('adds the questions once for a double tap', async () => {
    const { getContent } = await checkText(formatPaper(buildDraftQuestions(2)), { questions: [] });
    press('Add 2 questions');
    press('Add 2 questions');
    expect(getContent().questions).toHaveLength(2);
  });

  it('keeps the text that it refuses', async () => {
    await checkText('See you on Monday.');
    expect(screen.getByLabelText('Or paste the paper')).toHaveDisplayValue('See you on Monday.');
  });

  it('refuses more questions than the test has room for', async () => {
    await checkText(formatPaper(buildDraftQuestions(3)), { questions: buildDraftQuestions(298) });
    press('Add 3 questions');
    expect(screen.getByText(/room for only 2 more/)).toBeOnTheScreen();
  });
});

it('the key grid keeps a row in the filtered list after its key is set', async () => {
  await renderDraftScreen(KeyGridScreen, {
    questions: [buildDraftQuestion(0), buildDraftQuestion(1, { correctIndex: null })],
  });
  press('Question 2, D. Delta', 'radio');
  expect(screen.getByRole('radio', { name: 'Question 2, D. Delta' })).toBeChecked();
});

describe('a published test', () => {
  const TEST = {
    id: 'open',
    title: 'Open mock',
    batchName: 'Morning',
    authorId: 'meera',
    status: 'published',
    opensAt: Date.now() - HOUR_MS,
    closesAt: Date.now() + HOUR_MS,
    averageScore: null,
  };

  it('is listed under the filter for its window', async () => {
    const tests = [
      { ...TEST, id: 'later', title: 'Later mock', opensAt: Date.now() + HOUR_MS / 2 },
      TEST,
    ];
    await renderWithServices(<TeacherTestsScreen />, {
      profile: PROFILE,
      services: {
        tests: { subscribeToBatchTests: () => createConstantSubscription(tests) },
        testDrafts: { subscribeToDrafts: () => createConstantSubscription([]) },
      },
    });
    press('Upcoming 1', 'radio');
    expect(screen.getAllByText(/mock$/).map(text => text.props.children)).toEqual(['Later mock']);
  });

  it('is listed as open as soon as it is published', async () => {
    let testsObserver;
    function subscribeToTests(observer) {
      testsObserver = observer;
      return createConstantSubscription([])(observer);
    }
    await renderWithServices(<TeacherTestsScreen />, {
      profile: PROFILE,
      services: {
        tests: { subscribeToBatchTests: () => subscribeToTests },
        testDrafts: { subscribeToDrafts: () => createConstantSubscription([]) },
      },
    });
    act(() => jest.advanceTimersByTime(2 * SECOND_MS));

    act(() => testsObserver.onData([{ ...TEST, opensAt: Date.now() - SECOND_MS }]));

    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeOnTheScreen();
  });

  it.each([
    ["a colleague's test", { authorId: 'anita' }],
    ['a ranked test', { status: 'ranked' }],
  ])('has no withdrawal for %s', async (_name, fields) => {
    await renderWithServices(<TestActions test={{ ...TEST, ...fields }} />, { profile: PROFILE });
    press('More actions');
    expect(screen.getByText('Copy to a batch')).toBeOnTheScreen();
    expect(screen.queryByText('Withdraw and edit')).toBeNull();
  });
});
