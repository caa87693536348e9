import { MINUTE_MS } from '@lamplight/domain';
import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { useLowTimeWarnings } from './useLowTimeWarnings';

jest.useFakeTimers();

function Warnings({ endsAt }: { endsAt: number }) {
  useLowTimeWarnings(endsAt, 'test');
  return null;
}

it('gives no warning when the clock jumps past the end', async () => {
  const endsAt = Date.now() + 10 * MINUTE_MS;
  const { scope } = await renderWithServices(<Warnings endsAt={endsAt} />);
  act(() => scope.serverClock.setTime(endsAt + MINUTE_MS));
  expect(screen.queryByText(/left/)).toBeNull();
});
