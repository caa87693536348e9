import type { ClassSession } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { LoadedScreen } from '../../components/screen/LoadedScreen';
import { useSession } from '../../hooks/useSessions';
import { SessionSkeleton } from './skeletons';

interface SessionLoaderProps {
  sessionId: string;
  /** The screen's title until the class has loaded. */
  title: string;
  /** Renders the whole screen. */
  children: (session: ClassSession) => ReactNode;
}

export function SessionLoader({ sessionId, ...screenProps }: SessionLoaderProps): ReactNode {
  return (
    <LoadedScreen state={useSession(sessionId)} skeleton={<SessionSkeleton />} {...screenProps} />
  );
}
