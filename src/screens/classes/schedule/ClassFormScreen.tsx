import {
  hasErrorCode,
  MAX_SERIES_CLASS_COUNT,
  type ClassSchedule,
  type SessionClash,
} from '@lamplight/domain';
import { useRef, type ReactNode } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, Screen, ScreenHeader, ScrollContent } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { confirmAction } from '../../../store/dialogStore';
import type { ClassForm } from './classFields';
import { ClashNotice, DatesPreview } from './SchedulePreview';

interface ClassFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  successMessage: string;
  form: ClassForm;
  /** Of the classes that saving would create or change. */
  startTimes: number[];
  editedSessionIds?: string[];
  save: (schedule: ClassSchedule) => Promise<unknown>;
  /** The fields. */
  children: ReactNode;
}

/** What scheduling and editing share: the preview of dates, the clash warning, and saving. */
export function ClassFormScreen(props: ClassFormScreenProps): ReactNode {
  const { form, startTimes, editedSessionIds = [] } = props;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [batchId, durationMin] = useWatch({
    control: form.control,
    name: ['batchId', 'durationMin'],
  });

  const isCountValid = startTimes.length > 0 && startTimes.length <= MAX_SERIES_CLASS_COUNT;
  const clashRequest = { batchId, startTimes, durationMin, excludedSessionIds: editedSessionIds };
  async function fetchClashes(): Promise<SessionClash[]> {
    return (await callFunction('listSessionClashes', clashRequest)).clashes;
  }
  // This read only feeds the early warning. Saving checks again, and reports a failure.
  const clashState = useFetch(
    ['sessionClashes', clashRequest],
    batchId && isCountValid ? fetchClashes : null,
  );
  const clashes = getLoadedData(clashState) ?? [];

  async function confirmClashes(): Promise<boolean> {
    const count = (await fetchClashes()).length;
    return (
      count === 0 ||
      confirmAction({
        title: t('classes.schedule.clash', { count }),
        message: t('classes.schedule.clashMessage'),
        confirmLabel: t('classes.schedule.saveAnyway'),
        cancelLabel: t('classes.schedule.changeTime'),
      })
    );
  }

  const save = useSaveAction({
    hasUnsavedChanges: form.formState.isDirty,
    successMessage: props.successMessage,
    saveValues: (schedule: ClassSchedule) =>
      props.save(schedule).catch(error => {
        if (hasErrorCode(error, 'class_in_past')) {
          form.setError('startAt', { message: error.code });
        }
        throw error;
      }),
  });
  const submit = useAction(async (schedule: ClassSchedule) => {
    if (await confirmClashes()) {
      save.run(schedule);
    }
  });

  // The form focuses only an invalid text field, and the batch field can be scrolled out of view.
  function revealBatchError(errors: FieldErrors<ClassSchedule>): void {
    if (errors.batchId) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={props.title} subtitle={props.subtitle} />}
      footer={
        <Button
          fill
          label={props.submitLabel}
          isLoading={submit.isPending || save.isPending}
          onPress={form.handleSubmit(submit.run, revealBatchError)}
        />
      }
    >
      <ScrollContent ref={scrollRef} gap="lg">
        {props.children}
        <ClashNotice clashes={clashes} />
        {isCountValid && startTimes.length > 1 && (
          <DatesPreview startTimes={startTimes} durationMin={durationMin} clashes={clashes} />
        )}
      </ScrollContent>
    </Screen>
  );
}
