import { MINUTE_MS } from '@lamplight/domain';
import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { CountdownBadge } from './SessionBadges';

it.each([
  [1, 'Starting now'],
  [20, 'Running late'],
])('labels a class %d minutes past startAt as "%s"', async (elapsedMin, expectedLabel) => {
  const startAt = Date.now() - elapsedMin * MINUTE_MS;
  await renderWithServices(<CountdownBadge startAt={startAt} tone="accent" />);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
