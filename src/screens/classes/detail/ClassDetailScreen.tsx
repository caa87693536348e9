import type { ClassSession } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, ScrollContent } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { SessionAttendanceRow } from '../attendance/SessionAttendanceRow';
import { SessionButton, useSessionAction } from '../SessionButton';
import { SessionLoader } from '../SessionLoader';
import { ManageSessionRows } from './ManageSessionRows';
import { RenameSessionRow } from './RenameSessionRow';
import { SessionFacts } from './SessionFacts';
import { SessionNotice, SessionSummary } from './SessionSummary';
import { useCanManageSession } from './useCanManageSession';

function ClassDetail({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const canManage = useCanManageSession(session);
  const action = useSessionAction(session, canManage);

  return (
    <Screen
      header={<ScreenHeader title={t('classes.detail.title')} />}
      footer={action && <SessionButton fill sessionId={session.id} action={action} />}
    >
      <ScrollContent>
        <SessionSummary session={session} />
        <SessionFacts session={session} />
        {session.endedAt !== null && <SessionAttendanceRow session={session} />}
        {canManage && session.status === 'scheduled' && <ManageSessionRows session={session} />}
        <RenameSessionRow session={session} />
        <SessionNotice session={session} />
      </ScrollContent>
    </Screen>
  );
}

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('classes.detail.title')}>
      {session => <ClassDetail session={session} />}
    </SessionLoader>
  );
}
