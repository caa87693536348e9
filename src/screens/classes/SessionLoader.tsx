import type { ClassSession } from '@lamplight/domain';
import type { ReactNode } from 'react';
import {
  CardSkeleton,
  RowSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
} from '../../components';
import { useSession } from '../../hooks/useSessions';

interface SessionLoaderProps {
  sessionId: string;
  /** The screen's title until the class has loaded. */
  title: string;
  /** Renders the whole screen. */
  children: (session: ClassSession) => ReactNode;
}

export function SessionLoader({ sessionId, title, children }: SessionLoaderProps): ReactNode {
  return (
    <StateView
      state={useSession(sessionId)}
      skeleton={
        <>
          <CardSkeleton />
          <RowSkeleton count={3} />
        </>
      }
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
