import { AppError, getThreadId } from '@lamplight/domain';
import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { createUserOutbox } from '../../store/outbox';
import { messageSender } from '../../store/outbox/chatSenders';
import { ChatThreadList } from './ChatThreadList';

// FlashList updates its state on a timer after layout, which would happen outside act().
jest.useFakeTimers();

it('lists a refused first message after the parent has been unlinked', async () => {
  const participants = { parentId: 'sunita', teacherId: 'meera' };
  const { scope } = await renderWithServices(<ChatThreadList />, {
    profile: { id: 'sunita', role: 'parent', batchIds: [] },
    services: {
      batches: { subscribeToBatches: () => createConstantSubscription([]) },
      chat: {
        subscribeToThreads: () => createConstantSubscription([]),
        sendMessage: () => Promise.reject(new AppError('permission_denied', 'no linked ward')),
      },
    },
  });
  const outbox = scope.getInstance(createUserOutbox);

  await act(async () => {
    outbox.start();
    outbox.enqueue(messageSender, {
      queueId: getThreadId(participants),
      payload: { ...participants, text: 'Hello' },
    });
  });

  expect(await screen.findByRole('button', { name: 'Teacher, Not sent: Hello' })).toBeOnTheScreen();
});
