import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { WardPerformanceButton } from './WardPerformanceButton';

const mockNavigate = jest.fn();
jest.mock('../../hooks/useMainNavigation', () => ({
  useMainNavigation: () => ({ navigate: mockNavigate }),
}));

function renderWithWards(wardNames: string[]) {
  const thread = { wardNames, wardIds: wardNames.map(name => name.toLowerCase()) };
  return renderWithServices(<WardPerformanceButton thread={thread} />);
}

it("opens the only ward's performance", async () => {
  await renderWithWards(['Asha']);
  fireEvent.press(screen.getByRole('button', { name: 'Scores and attendance' }));
  expect(mockNavigate).toHaveBeenLastCalledWith('Performance', { studentId: 'asha' });
});

it('opens the chosen one of several wards', async () => {
  await renderWithWards(['Asha', 'Rohan']);
  fireEvent.press(screen.getByRole('button', { name: 'Scores and attendance' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Rohan' }));
  expect(mockNavigate).toHaveBeenLastCalledWith('Performance', { studentId: 'rohan' });
});

it('is absent from a read-only thread', async () => {
  await renderWithWards([]);
  expect(screen.queryByRole('button')).toBeNull();
});
