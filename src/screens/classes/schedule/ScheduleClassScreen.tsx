import {
  classScheduleSchema,
  DAY_MS,
  listStartTimes,
  MINUTE_MS,
  type ClassSchedule,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, StateView } from '../../../components';
import { useAppScope } from '../../../hooks/useAppScope';
import { useBatches } from '../../../hooks/useBatches';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useProfile } from '../../../hooks/useUserScope';
import { FieldSkeleton } from '../skeletons';
import {
  BatchField,
  DurationField,
  RecurrenceFields,
  SpecialClassRow,
  StartField,
  TitleField,
  WeeklyRow,
} from './classFields';
import { ClassFormScreen } from './ClassFormScreen';

const START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_SERIES_MS = 28 * DAY_MS;

function buildDefaultSchedule(batchIds: string[], currentTime: number): ClassSchedule {
  const startAt = Math.ceil(currentTime / START_STEP_MS + 1) * START_STEP_MS;
  return {
    title: '',
    // With several batches, the teacher chooses: a default could notify the wrong students.
    batchId: batchIds.length === 1 ? batchIds[0]! : '',
    startAt,
    durationMin: DEFAULT_DURATION_MIN,
    isSpecial: false,
    isWeekly: false,
    isoWeekdays: [],
    lastDayAt: startAt + DEFAULT_SERIES_MS,
  };
}

export function ScheduleClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { services, serverClock } = useAppScope();
  const { batchIds } = useProfile();
  const batchesState = useBatches(batchIds);
  const [requestId] = useState(() => nanoid());
  const [defaultSchedule] = useState(() => buildDefaultSchedule(batchIds, serverClock.getTime()));
  const form = useSchemaForm(classScheduleSchema, defaultSchedule);
  const values = form.watch();
  const startTimes = listStartTimes(values);
  const count = startTimes.length;

  return (
    <ClassFormScreen
      title={t('classes.schedule.title')}
      submitLabel={
        count > 1 ? t('classes.schedule.submitSeries', { count }) : t('classes.schedule.submit')
      }
      successMessage={t('classes.schedule.done', { count })}
      form={form}
      startTimes={startTimes}
      save={schedule => services.callFunction('scheduleSessions', { requestId, schedule })}
    >
      <TitleField form={form} />
      <StateView isCompact state={batchesState} skeleton={<FieldSkeleton />}>
        {batches => <BatchField form={form} batches={batches} />}
      </StateView>
      <StartField form={form} mode="datetime" />
      <DurationField form={form} />
      <RowGroup>
        <SpecialClassRow form={form} />
        <WeeklyRow form={form} />
      </RowGroup>
      {values.isWeekly && <RecurrenceFields form={form} />}
    </ClassFormScreen>
  );
}
