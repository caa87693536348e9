import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { FirstBatchNotice } from './FirstBatchNotice';
import { PersonBatches } from './PersonBatches';
import { TeacherlessBatchesRow } from './TeacherlessBatchesRow';

const BATCH = {
  id: 'morning',
  courseId: 'norcet',
  courseTitle: 'NORCET',
  name: 'Morning',
  teacherIds: ['ravi'],
  studentCount: 2,
};

function renderAsAdmin(element, { allBatches = [], teacherlessBatches = [], ...services }) {
  const batches = {
    subscribeToBatches: () => createConstantSubscription([]),
    subscribeToAllBatches: () => createConstantSubscription(allBatches),
    subscribeToTeacherlessBatches: () => createConstantSubscription(teacherlessBatches),
  };
  return renderWithServices(element, {
    services: { batches, ...services },
    profile: { role: 'admin' },
  });
}

it('offers the first batch to an empty institute', async () => {
  await renderAsAdmin(<FirstBatchNotice />, { allBatches: [] });
  expect(screen.getByRole('button', { name: 'Create the first batch' })).toBeOnTheScreen();
});

it('hides the setup notice once a batch exists', async () => {
  await renderAsAdmin(<FirstBatchNotice />, { allBatches: [BATCH] });
  expect(screen.queryByText('Set up your institute')).toBeNull();
});

it('counts the batches without a teacher', async () => {
  await renderAsAdmin(<TeacherlessBatchesRow />, { teacherlessBatches: [BATCH] });
  expect(screen.getByText('1 batch has no teacher')).toBeOnTheScreen();
});

it('shows no row while every batch has a teacher', async () => {
  await renderAsAdmin(<TeacherlessBatchesRow />, { teacherlessBatches: [] });
  expect(screen.queryByRole('button')).toBeNull();
});

it("adds a teacher from their profile, and keeps the batch's other teachers", async () => {
  const callFunction = jest.fn(async () => ({}));
  const teacher = { id: 'meera', role: 'teacher', name: 'Meera', batchIds: [] };
  await renderAsAdmin(<PersonBatches person={teacher} />, { allBatches: [BATCH], callFunction });

  fireEvent.press(screen.getByRole('button', { name: 'Add to a batch' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Morning/ }));

  await screen.findByText('Meera now teaches Morning.');
  expect(callFunction).toHaveBeenCalledWith('saveBatch', {
    batchId: 'morning',
    courseId: 'norcet',
    name: 'Morning',
    teacherIds: ['ravi', 'meera'],
  });
});
