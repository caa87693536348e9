import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { ParentHomeScreen } from './ParentHomeScreen';

jest.mock('./WardOverview', () => ({ WardOverview: () => null }));
jest.mock('../home/HomeHeader', () => ({ HomeHeader: () => null }));

/** Each ward's name is also their ID. */
async function renderWithWards(initialWardIds: string[]) {
  let storedWardIds = initialWardIds;
  const subscribeToWardLinks = () =>
    createConstantSubscription(storedWardIds.map(id => ({ studentId: id, studentName: id })));
  const { scope } = await renderWithServices(<ParentHomeScreen />, {
    profile: { role: 'parent', wardIds: initialWardIds },
    services: { parentLinks: { subscribeToWardLinks } },
  });
  return function setWardIds(wardIds: string[]) {
    storedWardIds = wardIds;
    act(() => {
      scope.profileStore.setState(({ profile }) => ({ profile: { ...profile, wardIds } }));
    });
  };
}

it('shows the first ward of a parent whose link is created after Home opened', async () => {
  const setWardIds = await renderWithWards([]);
  setWardIds(['Asha Verma']);
  expect(screen.getByRole('radio', { name: 'Asha' })).toBeChecked();
});

it('selects a ward who was added after another was unlinked', async () => {
  const setWardIds = await renderWithWards(['Asha', 'Rohan']);
  fireEvent.press(screen.getByRole('radio', { name: 'Asha' }));
  setWardIds(['Asha']);
  setWardIds(['Asha', 'Nila']);
  expect(screen.getByRole('radio', { name: 'Nila' })).toBeChecked();
});

it('shows the full names of wards who share a first name', async () => {
  await renderWithWards(['Guru Priya', 'Guru Prasad']);
  expect(screen.getByRole('radio', { name: 'Guru Prasad' })).toBeOnTheScreen();
});
