import type { ReactNode } from 'react';
import type { LoadState } from '../../hooks/loadState';
import { ScreenHeader } from './headers';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { CardSkeleton } from '../Skeleton';
import { StateView } from '../StateView';

interface LoadedScreenProps<Data> {
  /** The title of every state except content. */
  title: string;
  state: LoadState<Data>;
  /** Defaults to two cards. */
  skeleton?: ReactNode;
  /** Renders a whole Screen, whose header and footer can depend on the data. */
  children: (data: NonNullable<Data>) => ReactNode;
}

export function LoadedScreen<Data>({
  title,
  state,
  skeleton,
  children,
}: LoadedScreenProps<Data>): ReactNode {
  return (
    <StateView
      state={state}
      skeleton={skeleton ?? <CardSkeleton count={2} />}
      wrapPlaceholder={placeholder => (
        <Screen header={<ScreenHeader title={title} />}>
          <ScrollContent>{placeholder}</ScrollContent>
        </Screen>
      )}
    >
      {children}
    </StateView>
  );
}
