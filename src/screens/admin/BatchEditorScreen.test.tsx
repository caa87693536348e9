import { AppError } from '@lamplight/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { BatchEditorScreen } from './BatchEditorScreen';

it('saves without a teacher who lost the role while the form was open', async () => {
  const batch = { id: 'morning', courseId: 'norcet', name: 'Morning', teacherIds: ['meera'] };
  async function callFunction(_name, { teacherIds }) {
    if (teacherIds?.includes('meera')) {
      throw new AppError('not_teacher', 'not a teacher', { userId: 'meera', name: 'Meera' });
    }
  }
  const people = { subscribeToRole: () => createConstantSubscription([]) };
  await renderWithServices(<BatchEditorScreen route={{ params: { batch } }} />, {
    services: { callFunction, people },
    profile: { role: 'admin' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Save batch' }));
  await screen.findByText(/Meera is no longer a teacher/);

  fireEvent.press(await screen.findByRole('button', { name: 'Save batch', busy: false }));

  expect(await screen.findByText('Batch saved.')).toBeOnTheScreen();
});
