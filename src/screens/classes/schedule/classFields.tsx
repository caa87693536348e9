import {
  getIndiaIsoWeekday,
  ISO_WEEKDAYS,
  MAX_TITLE_LENGTH,
  type Batch,
  type ClassSchedule,
} from '@lamplight/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type UseControllerReturn, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateTimeField,
  Field,
  FormTextField,
  Pill,
  PillGroup,
  Row,
  SelectField,
  SwitchRow,
} from '../../../components';
import { useAppScope } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { translateErrorCode } from '../../../i18n/translateError';
import { formatWeekdays } from '../weekdays';

const DURATIONS_MIN = [30, 45, 60, 90, 120, 180];

export type ClassForm = UseFormReturn<ClassSchedule, unknown, ClassSchedule>;

interface FormProps {
  form: ClassForm;
}

function useField<Name extends keyof ClassSchedule>({ control }: ClassForm, name: Name) {
  const { t } = useTranslation();
  const { field, fieldState }: UseControllerReturn<ClassSchedule, Name> = useController({
    control,
    name,
  });
  const errorCode = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    error: errorCode && translateErrorCode(t, errorCode),
  };
}

export function TitleField({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="title"
      label={t('classes.schedule.topic')}
      placeholder={t('classes.schedule.topicPlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
      returnKeyType="done"
    />
  );
}

export function BatchField({ form, batches }: FormProps & { batches: Batch[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      {...useField(form, 'batchId')}
      label={t('common.batch')}
      options={batches.map(({ id, name, courseTitle }) => ({
        value: id,
        label: name,
        description: courseTitle,
      }))}
    />
  );
}

export function StartField({ form, mode }: FormProps & { mode: 'time' | 'datetime' }): ReactNode {
  const { t } = useTranslation();
  return (
    <DateTimeField
      {...useField(form, 'startAt')}
      mode={mode}
      label={t('classes.schedule.start')}
      hint={t('classes.schedule.indiaTime')}
      minimumValue={useAppScope().serverClock.getTime()}
    />
  );
}

export function DurationField({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, 'durationMin');
  const options = DURATIONS_MIN.map(minutes => ({
    value: minutes,
    label: t('common.time.minutes', { minutes }),
  }));
  return (
    <Field label={t('classes.schedule.duration')}>
      <PillGroup layout="wrap" options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function SpecialClassRow({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, 'isSpecial');
  return (
    <SwitchRow
      icon={Star}
      tone="flagged"
      title={t('classes.special')}
      subtitle={t('classes.schedule.specialHint')}
      value={value}
      onChange={onChange}
    />
  );
}

export function WeeklyRow({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, 'isWeekly');

  function setWeekly(isWeekly: boolean): void {
    if (form.getValues('isoWeekdays').length === 0) {
      form.setValue('isoWeekdays', [getIndiaIsoWeekday(form.getValues('startAt'))]);
    }
    onChange(isWeekly);
  }

  return (
    <SwitchRow
      icon={Repeat}
      tone="info"
      title={t('classes.schedule.weekly')}
      subtitle={t('classes.schedule.weeklyHint')}
      value={value}
      onChange={setWeekly}
    />
  );
}

export function RecurrenceFields({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const weekdays = useField(form, 'isoWeekdays');
  const lastDay = useField(form, 'lastDayAt');

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.value.filter(value => value !== weekday);
    const wasSelected = weekdays.value.includes(weekday);
    weekdays.onChange(wasSelected ? otherWeekdays : [...otherWeekdays, weekday]);
    form.clearErrors('lastDayAt');
  }

  return (
    <>
      <Field label={t('classes.schedule.weekdays')} error={weekdays.error}>
        <Row wrap>
          {ISO_WEEKDAYS.map(weekday => (
            <Pill
              key={weekday}
              role="checkbox"
              label={formatWeekdays(formatters, [weekday])}
              isSelected={weekdays.value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Row>
      </Field>
      <DateTimeField
        {...lastDay}
        mode="date"
        label={t('classes.schedule.until')}
        minimumValue={form.getValues('startAt')}
      />
    </>
  );
}
