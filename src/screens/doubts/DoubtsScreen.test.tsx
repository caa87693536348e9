import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { buildDoubt } from '../../../tests/support/studyFactory';
import { createMemoryStorage } from '../../../tests/support/testServices';
import { createConstantSubscription } from '../../services/subscription';
import { DoubtsScreen } from './DoubtsScreen';

const FAILED_REPLY = {
  id: 'reply',
  kind: 'doubtReplies',
  queueId: 'drip-rate',
  payload: { text: 'And for children?' },
  attachments: [],
  failure: { code: 'timeout', details: {} },
};

function renderScreen({ openDoubts = [] as object[], outboxItems = [] as object[] }) {
  return renderWithServices(<DoubtsScreen />, {
    services: {
      storage: createMemoryStorage({
        'users/asha/outbox': JSON.stringify({ state: { items: outboxItems }, version: 1 }),
      }),
      doubts: {
        subscribeToStudentDoubts: (_studentId, status) =>
          createConstantSubscription(status === 'open' ? openDoubts : []),
      },
      notifications: { subscribeToFeed: () => createConstantSubscription([]) },
    },
  });
}

it('shows a failed reply above an empty list', async () => {
  await renderScreen({ outboxItems: [FAILED_REPLY] });
  expect(await screen.findByText('Reply not sent')).toBeOnTheScreen();
});

it('dates a reopened doubt from its follow-up', async () => {
  await renderScreen({ openDoubts: [buildDoubt({ imageUrl: null, updatedAt: Date.now() })] });
  expect(await screen.findByText('Follow-up · Just now')).toBeOnTheScreen();
});
