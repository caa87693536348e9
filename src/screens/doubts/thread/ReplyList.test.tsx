import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { ReplyList } from './ReplyList';

function renderWithoutReplies(status) {
  return renderWithServices(
    <ReplyList doubt={{ id: 'doubt', status }} onLastReplyChange={jest.fn()} />,
    {
      services: { doubts: { subscribeToReplies: () => createConstantSubscription([]) } },
    },
  );
}

it('explains an answered doubt that has no reply', async () => {
  await renderWithoutReplies('answered');
  expect(screen.getByText(/The answer was deleted/)).toBeOnTheScreen();
});

it('reports no deleted answer for an open doubt', async () => {
  await renderWithoutReplies('open');
  expect(screen.queryByText(/The answer was deleted/)).toBeNull();
});
