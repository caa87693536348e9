import { MINUTE_MS } from '@lamplight/domain';
import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../tests/support/renderWithServices';
import { Text } from '../components';
import { useTimeAgoFormatter } from './useTimeAgoFormatter';

jest.useFakeTimers();

function TimeAgo({ epochMs }: { epochMs: number }) {
  return <Text>{useTimeAgoFormatter()(epochMs)}</Text>;
}

it('updates the text while the screen stays open', async () => {
  await renderWithServices(<TimeAgo epochMs={Date.now()} />);

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(screen.getByText('5 min ago')).toBeOnTheScreen();
});
