import {
  applySessionEdit,
  classScheduleSchema,
  type ClassSession,
  type SeriesScope,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSubscription } from '../../../hooks/useSubscription';
import type { ScreenProps } from '../../../navigation/types';
import { SessionLoader } from '../SessionLoader';
import { DurationField, SpecialClassRow, StartField, TitleField } from './classFields';
import { ClassFormScreen } from './ClassFormScreen';

function EditClass({ session, scope }: { session: ClassSession; scope: SeriesScope }): ReactNode {
  const { t } = useTranslation();
  const { callFunction, sessions } = useServices();
  const { id: sessionId, batchId, title, isSpecial, startAt, durationMin } = session;
  const form = useSchemaForm(classScheduleSchema, {
    batchId,
    title,
    isSpecial,
    startAt,
    durationMin,
    isWeekly: false,
    isoWeekdays: [],
    lastDayAt: startAt,
  });
  const values = form.watch();

  const isSeriesEdit = scope === 'following';
  const followingState = useSubscription(['followingSessions', sessionId, scope], () =>
    isSeriesEdit ? sessions.subscribeToFollowingSessions(session) : null,
  );
  const laterSessions = getLoadedData(followingState)?.filter(({ id }) => id !== sessionId) ?? [];
  const editedSessions = [session, ...laterSessions];

  return (
    <ClassFormScreen
      title={t('classes.edit.title')}
      subtitle={session.seriesId === null ? session.batchName : t(`classes.scopes.${scope}`)}
      submitLabel={t('classes.edit.submit')}
      successMessage={t('classes.edit.done')}
      form={form}
      startTimes={editedSessions.map(edited => applySessionEdit(edited, session, values).startAt)}
      editedSessionIds={editedSessions.map(({ id }) => id)}
      save={details => callFunction('updateSessions', { sessionId, scope, details })}
    >
      <TitleField form={form} />
      <StartField form={form} mode={isSeriesEdit ? 'time' : 'datetime'} />
      <DurationField form={form} />
      <SpecialClassRow form={form} />
      {isSeriesEdit && <Notice message={t('classes.edit.seriesHint')} />}
    </ClassFormScreen>
  );
}

export function EditClassScreen({ route }: ScreenProps<'EditClass'>): ReactNode {
  const { t } = useTranslation();
  const { sessionId, scope } = route.params;
  return (
    <SessionLoader sessionId={sessionId} title={t('classes.edit.title')}>
      {session => <EditClass session={session} scope={scope} />}
    </SessionLoader>
  );
}
