import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { buildMaterial } from '../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../services/subscription';
import { MaterialScreen } from './MaterialScreen';

const mockNavigation = { navigate: jest.fn() };
jest.mock('../../hooks/useMainNavigation', () => ({ useMainNavigation: () => mockNavigation }));

const BATCHES = [
  { id: 'morning', courseId: 'norcet', courseTitle: 'NORCET' },
  { id: 'evening', courseId: 'rrb', courseTitle: 'RRB' },
];
const SUBJECTS_BY_COURSE_ID = { norcet: 'Pharmacology', rrb: 'Aptitude' };

async function renderAndSelectSecondCourse() {
  await renderWithServices(<MaterialScreen />, {
    profile: { role: 'teacher', batchIds: ['morning', 'evening'], courseIds: ['norcet', 'rrb'] },
    services: {
      batches: { subscribeToBatches: () => createConstantSubscription(BATCHES) },
      materials: {
        subscribeToChanges: courseId =>
          createConstantSubscription([
            buildMaterial({ courseId, subject: SUBJECTS_BY_COURSE_ID[courseId] }),
          ]),
      },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Course: NORCET' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'RRB' }));
}

it("lists only the selected course's subjects", async () => {
  await renderAndSelectSecondCourse();
  expect(await screen.findByText('Aptitude')).toBeOnTheScreen();
  expect(screen.queryByText('Pharmacology')).toBeNull();
});

it('adds material to the selected course', async () => {
  await renderAndSelectSecondCourse();
  fireEvent.press(await screen.findByRole('button', { name: 'Add material' }));
  expect(mockNavigation.navigate).toHaveBeenCalledWith('NewMaterial', { courseId: 'rrb' });
});
