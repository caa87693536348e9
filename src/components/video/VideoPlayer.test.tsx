import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createPlaybackRateStore } from '../../store/playbackRate';
import { VideoPlayer } from './VideoPlayer';

const DURATION_SECONDS = 600;

async function renderPlayer(serverPositionSeconds = 0) {
  const seek = jest.fn();
  const savePosition = jest.fn(async () => undefined);
  const fetchPosition = async () => ({
    positionSeconds: serverPositionSeconds,
    durationSeconds: DURATION_SECONDS,
    updatedAt: 1,
  });
  function VideoView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View testID="video" {...props} />;
  }
  const renderResult = await renderWithServices(<VideoPlayer uri="a.mp4" positionKey="a" />, {
    services: { VideoView, playbackPositions: { fetchPosition, savePosition } },
  });
  await emitVideoEvent('onLoad', DURATION_SECONDS);
  return { ...renderResult, seek, savePosition };
}

async function emitVideoEvent(name, value?) {
  const video = await screen.findByTestId('video');
  act(() => video.props[name](value));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function expectLastSavedSeconds(savePosition, positionSeconds) {
  expect(savePosition).toHaveBeenLastCalledWith(
    'asha',
    'a',
    expect.objectContaining({ positionSeconds }),
  );
}

it('seeks to the saved position on load', async () => {
  expect((await renderPlayer(95)).seek).toHaveBeenLastCalledWith(95);
});

it('starts a watched video from the beginning', async () => {
  expect((await renderPlayer(DURATION_SECONDS)).seek).toHaveBeenLastCalledWith(0);
});

it('skips forward by 10 seconds', async () => {
  const { seek } = await renderPlayer(95);
  pressButton('Forward 10 seconds');
  expect(seek).toHaveBeenLastCalledWith(105);
});

it('skips back no further than the beginning', async () => {
  const { seek } = await renderPlayer(4);
  pressButton('Back 10 seconds');
  expect(seek).toHaveBeenLastCalledWith(0);
});

it('saves the position on unmount', async () => {
  const { savePosition, unmount } = await renderPlayer();
  await emitVideoEvent('onProgress', 7);
  unmount();
  expectLastSavedSeconds(savePosition, 7);
});

it('saves the position when the app enters the background', async () => {
  const { savePosition, scope } = await renderPlayer();
  await emitVideoEvent('onProgress', 7);
  act(() => scope.connectionStore.setState({ isForeground: false }));
  expectLastSavedSeconds(savePosition, 7);
});

it('does not save an unchanged position again on unmount', async () => {
  const { savePosition, unmount } = await renderPlayer();
  await emitVideoEvent('onProgress', 7);
  pressButton('Pause');
  savePosition.mockClear();
  unmount();
  expect(savePosition).not.toHaveBeenCalled();
});

it('stores the chosen speed for the next video', async () => {
  const { scope } = await renderPlayer();
  pressButton('Playback speed: 1×');
  fireEvent.press(await screen.findByRole('radio', { name: '1.5×' }));
  expect(createPlaybackRateStore(scope).getState().rate).toBe(1.5);
});

it('keeps the same video view in full screen', async () => {
  await renderPlayer();
  const video = screen.getByTestId('video');
  pressButton('Full screen');
  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  expect(screen.getByTestId('video') === video).toBe(true);
});

it('marks the main button busy while buffering', async () => {
  await renderPlayer();
  await emitVideoEvent('onBufferingChange', true);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
});

it('plays again from the beginning after the end', async () => {
  const { seek } = await renderPlayer(95);
  await emitVideoEvent('onEnd');
  pressButton('Play again');
  expect(seek).toHaveBeenLastCalledWith(0);
});

it('resumes at the same position on Retry after an error', async () => {
  const { seek } = await renderPlayer();
  await emitVideoEvent('onProgress', 42);
  await emitVideoEvent('onError', new Error('connection reset'));
  pressButton('Retry');
  await emitVideoEvent('onLoad', DURATION_SECONDS);
  expect(seek).toHaveBeenLastCalledWith(42);
});
