import { DAY_MS, type ParentLink } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { ParentLinksSection } from './ParentLinksSection';

async function renderUnusedCode(expiresAt: number) {
  const link: ParentLink = {
    id: 'ABCD2345',
    status: 'pending',
    studentId: 'asha',
    studentName: 'Asha Verma',
    parentId: null,
    createdAt: 0,
    expiresAt,
  };
  const shareText = jest.fn(async () => undefined);
  await renderWithServices(<ParentLinksSection studentId="asha" studentName="Asha Verma" />, {
    profile: { role: 'admin' },
    services: {
      shareSheet: { shareText },
      parentLinks: { subscribeToStudentLinks: () => createConstantSubscription([link]) },
    },
  });
  return shareText;
}

it("shares a message with the student's name and the code", async () => {
  const shareText = await renderUnusedCode(Date.now() + DAY_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Share code ABCD 2345' }));
  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Asha Verma.*ABCD 2345/)),
  );
});

it('does not offer to share an expired code', async () => {
  await renderUnusedCode(Date.now() - DAY_MS);
  expect(screen.getByText(/^Expired on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
});
