import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { RecordingScreen } from './RecordingScreen';

const SESSION = {
  id: 'shock',
  title: 'Shock',
  teacherName: 'Meera Nair',
  status: 'recorded',
  startAt: 0,
  startedAt: 0,
  endedAt: 1,
  isoWeekdays: [],
  turnout: null,
  recordingUrl: 'memory://shock.mp4',
};

it('requests a new address on Retry', async () => {
  const getUrl = jest.fn(async () => 'renewed.mp4').mockResolvedValueOnce('expired.mp4');
  await renderWithServices(<RecordingScreen route={{ params: { sessionId: SESSION.id } }} />, {
    services: {
      VideoView: ({ uri, onError }) => <View testID="video" uri={uri} onError={onError} />,
      mediaStore: { getUrl },
      batches: { subscribeToBatches: () => createConstantSubscription([]) },
      sessions: { subscribeToSession: () => createConstantSubscription(SESSION) },
      playbackPositions: { fetchPosition: async () => null },
    },
  });
  const video = await screen.findByTestId('video');
  act(() => video.props.onError(new Error('status 403')));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.getByTestId('video')).toHaveProp('uri', 'renewed.mp4'));
});
