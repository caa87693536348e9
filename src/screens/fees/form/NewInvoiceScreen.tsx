import { formatRupees, parseRupees, type InvoiceRecipient } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateTimeField,
  Field,
  FormTextField,
  PillGroup,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../components';
import { translateErrorCode } from '../../../i18n/translateError';
import type { ScreenProps } from '../../../navigation/types';
import { useDayStart } from '../admin/useFeeTotal';
import { BatchField } from './BatchField';
import { StudentField } from './StudentField';
import { useInvoiceForm, type InvoiceFormControl } from './useInvoiceForm';

const RECIPIENT_TYPES = ['batch', 'student'] as const;

function getInitialRecipient(
  params: ScreenProps<'NewInvoice'>['route']['params'],
): InvoiceRecipient | null {
  if (params?.studentId) {
    return { type: 'student', id: params.studentId };
  }
  return params?.batchId ? { type: 'batch', id: params.batchId } : null;
}

interface IssueTotalProps {
  control: InvoiceFormControl;
  studentCount: number;
}

function IssueTotal({ control, studentCount }: IssueTotalProps): ReactNode {
  const { t } = useTranslation();
  const amountPaise = parseRupees(useWatch({ control, name: 'amount' }));
  return amountPaise ? (
    <Card variant="tinted" gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="bodySmall">
          {`${t('fees.form.studentCount', { count: studentCount })} × ${formatRupees(amountPaise)}`}
        </Text>
        <Text variant="heading">{formatRupees(amountPaise * studentCount)}</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('fees.form.notifiedHint')}
      </Text>
    </Card>
  ) : null;
}

export function NewInvoiceScreen({ route }: ScreenProps<'NewInvoice'>): ReactNode {
  const { t } = useTranslation();
  const dayStart = useDayStart();
  const initialRecipient = getInitialRecipient(route.params);
  const [type, setType] = useState(initialRecipient?.type ?? 'batch');
  const { control, recipientSummary, submitForm, isSubmitting } = useInvoiceForm(initialRecipient);
  const { field: recipient, fieldState } = useController({ control, name: 'recipient' });
  const { field: dueAt } = useController({ control, name: 'dueAt' });

  const errorCode = fieldState.error?.message;
  const recipientProps = {
    error: errorCode && translateErrorCode(t, errorCode),
    onChange: (id: string) => recipient.onChange({ type, id }),
  };

  function changeType(newType: InvoiceRecipient['type']): void {
    if (newType !== type) {
      setType(newType);
      recipient.onChange(null);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('fees.form.title')} />}
      footer={
        <Button fill label={t('fees.form.submit')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollContent gap="lg">
        <Field label={t('fees.form.recipient')}>
          <PillGroup
            layout="wrap"
            options={RECIPIENT_TYPES.map(value => ({
              value,
              label: t(`fees.form.recipientTypes.${value}`),
            }))}
            value={type}
            onChange={changeType}
          />
        </Field>
        {type === 'batch' ? (
          <BatchField {...recipientProps} recipientId={recipient.value?.id ?? null} />
        ) : (
          <StudentField {...recipientProps} studentName={recipientSummary?.name} />
        )}
        <FormTextField
          control={control}
          name="description"
          label={t('fees.form.description')}
          placeholder={t('fees.form.descriptionPlaceholder')}
        />
        <FormTextField
          control={control}
          name="amount"
          label={t(type === 'batch' ? 'fees.form.amountEach' : 'fees.form.amount')}
          leading={<Text color="textSecondary">₹</Text>}
          inputMode="decimal"
          autoComplete="off"
        />
        <DateTimeField
          mode="date"
          label={t('fees.form.dueDate')}
          value={dueAt.value}
          minimumValue={dayStart}
          onChange={dueAt.onChange}
        />
        {recipientSummary && (
          <IssueTotal control={control} studentCount={recipientSummary.studentCount} />
        )}
      </ScrollContent>
    </Screen>
  );
}
