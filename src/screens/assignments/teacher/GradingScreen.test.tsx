import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../../services/subscription';
import { GradingScreen } from './GradingScreen';

it('warns when a colleague grades the open submission', async () => {
  let emitSubmission;
  const route = { params: { assignmentId: 'care-plan', studentId: 'asha' } };
  await renderWithServices(<GradingScreen route={route} />, {
    services: {
      assignments: {
        subscribeToAssignment: () => createConstantSubscription(buildAssignment()),
        subscribeToSubmission: () => observer => {
          emitSubmission = observer.onData;
          return createConstantSubscription(buildSubmission())(observer);
        },
      },
      mediaStore: { getUrl: async url => url },
    },
  });

  act(() => emitSubmission(buildSubmission({ status: 'graded', marks: 12, gradedAt: 1 })));

  expect(await screen.findByText(/Another teacher has just given this 12 marks/)).toBeVisible();
});
