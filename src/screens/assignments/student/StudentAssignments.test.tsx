import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../../services/subscription';
import { StudentAssignments } from './StudentAssignments';

it('finds a pending assignment behind several pages of submitted ones', async () => {
  const items = [
    ...Array.from({ length: 45 }, (_, index) => ({
      ...buildAssignment({ id: `done-${index}` }),
      submission: buildSubmission(),
    })),
    { ...buildAssignment({ title: 'Forgotten chart' }), submission: null },
  ];
  await renderWithServices(<StudentAssignments />, {
    services: {
      assignments: {
        subscribeToStudentAssignments: (_studentId, _filter, maxCount) =>
          createConstantSubscription(items.slice(0, maxCount)),
      },
    },
  });

  expect(await screen.findByText('Forgotten chart')).toBeOnTheScreen();
});
