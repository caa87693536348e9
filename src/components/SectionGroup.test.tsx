import { AppError } from '@lamplight/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithServices } from '../../tests/support/renderWithServices';
import type { LoadState } from '../hooks/loadState';
import { SectionGroup } from './SectionGroup';
import { StateView } from './StateView';
import { Text } from './Text';

/** Loads `text` at once, or after a retry when `failsFirst` is set. */
function Section({ text, failsFirst = false }: { text: string; failsFirst?: boolean }) {
  const [hasFailed, setHasFailed] = useState(failsFirst);
  const state: LoadState<string> = hasFailed
    ? {
        status: 'error',
        error: new AppError('offline', 'the read failed'),
        retry: () => setHasFailed(false),
      }
    : { status: 'content', data: text };
  return (
    <StateView isCompact state={state}>
      {data => <Text>{data}</Text>}
    </StateView>
  );
}

function renderSections({ testsFail }: { testsFail: boolean }) {
  return renderWithServices(
    <SectionGroup>
      <Section text="Classes" failsFirst />
      <Section text="Tests" failsFirst={testsFail} />
    </SectionGroup>,
  );
}

it('shows one error when every section has failed', async () => {
  await renderSections({ testsFail: true });
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('retries every section from the combined error', async () => {
  await renderSections({ testsFail: true });

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Classes')).toBeVisible();
  expect(screen.getByText('Tests')).toBeVisible();
});

it('keeps a loaded section when another has failed', async () => {
  await renderSections({ testsFail: false });
  expect(screen.getByText('Tests')).toBeVisible();
});
