import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { createUserOutbox } from '../../store/outbox';
import { NewDoubtScreen } from './NewDoubtScreen';

const mockNavigation = { goBack: jest.fn() };
jest.mock('../../hooks/useMainNavigation', () => ({ useMainNavigation: () => mockNavigation }));

const QUESTION = { testTitle: 'Mock 8', text: 'Which?', options: ['A', 'B'], imageUrl: null };

async function renderScreen(params?: object, batchIds = ['morning', 'evening']) {
  const props = { route: { params } } as Parameters<typeof NewDoubtScreen>[0];
  const { scope } = await renderWithServices(<NewDoubtScreen {...props} />, {
    profile: { batchIds },
    services: { batches: { subscribeToBatches: () => createConstantSubscription([]) } },
  });
  return () => scope.getInstance(createUserOutbox).itemStore.getState().items;
}

const pressSend = () => fireEvent.press(screen.getByRole('button', { name: 'Send doubt' }));

it('requires a photo and a subject', async () => {
  await renderScreen();
  pressSend();
  expect(await screen.findByText('Add a photo of the question.')).toBeVisible();
  expect(screen.getByText('Choose a subject.')).toBeVisible();
});

it("sends a test's question to that test's batch, with its subject and no photo", async () => {
  const getItems = await renderScreen({
    question: { ...QUESTION, batchId: 'evening', subject: 'Pediatric nursing' },
  });
  pressSend();

  await waitFor(() =>
    expect(getItems().map(item => item.payload)).toEqual([
      { batchId: 'evening', subject: 'Paediatrics', text: '', question: QUESTION },
    ]),
  );
});

it('tells a student without a batch what to do', async () => {
  await renderScreen(undefined, []);
  expect(screen.getByText("You're not in a batch yet")).toBeVisible();
});
