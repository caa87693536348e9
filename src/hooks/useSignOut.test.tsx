import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { Button } from '../components';
import { createSubmissionDrafts } from '../store/submissionDrafts';
import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Leave" onPress={useSignOut().run} />;
}

function pressSignOut() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Leave' })));
}

it('warns about unsent items from every source', async () => {
  const { scope } = await renderWithServices(<SignOutButton />);
  scope.unsentCountStore.setState({ outbox: 2, attempts: 1 });

  await pressSignOut();

  expect(await screen.findByText(/3 items haven't been sent/)).toBeOnTheScreen();
});

async function pressSignOutWithDraft(pages) {
  const { scope } = await renderWithServices(<SignOutButton />);
  scope.getInstance(createSubmissionDrafts).updatePages('carePlan', () => pages);
  await pressSignOut();
}

it('warns about photographed pages that are not submitted', async () => {
  await pressSignOutWithDraft([{ file: { path: '1.jpg' } }, { file: { path: '2.jpg' } }]);

  expect(await screen.findByText(/2 assignment pages haven't been submitted/)).toBeOnTheScreen();
});

it('does not warn about draft pages that the server already has', async () => {
  await pressSignOutWithDraft([{ file: null, url: 'memory://1.jpg' }]);

  expect(await screen.findByText(/Your saved files will be removed/)).toBeOnTheScreen();
});
