import {
  DAY_MS,
  formatRupees,
  invoiceFormSchema,
  type CallableRequest,
  type InvoiceRecipient,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAction } from '../../../hooks/useAction';
import { useAppScope, useServices } from '../../../hooks/useAppScope';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { confirmAction } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';
import { useRecipient, type RecipientSummary } from './useRecipient';

const DEFAULT_PAYMENT_PERIOD_MS = 7 * DAY_MS;

type InvoiceRequest = CallableRequest<'issueInvoices'>;

export type InvoiceFormControl = Control<
  z.input<typeof invoiceFormSchema>,
  unknown,
  InvoiceRequest
>;

interface InvoiceForm {
  control: InvoiceFormControl;
  recipientSummary: RecipientSummary | null;
  submitForm: () => void;
  isSubmitting: boolean;
}

export function useInvoiceForm(initialRecipient: InvoiceRecipient | null): InvoiceForm {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { callFunction } = useServices();
  const { serverClock } = useAppScope();
  const { formatDate } = useFormatters();
  const [defaultValues] = useState(() => ({
    issueId: nanoid(),
    recipient: initialRecipient,
    description: '',
    amount: '',
    dueAt: serverClock.getTime() + DEFAULT_PAYMENT_PERIOD_MS,
  }));
  const { control, handleSubmit, formState } = useSchemaForm(invoiceFormSchema, defaultValues);
  const recipientSummary = useRecipient(useWatch({ control, name: 'recipient' }));
  const releaseGuard = useDiscardGuard(formState.isDirty);

  // On a slow connection the form can be submitted before the batch has loaded.
  function confirmBatchIssue(request: InvoiceRequest): Promise<boolean> {
    return confirmAction({
      title: t('fees.form.confirmTitle', {
        name: recipientSummary?.name ?? t('fees.form.wholeBatch'),
      }),
      message: t('fees.form.confirmMessage', {
        students: recipientSummary
          ? t('fees.form.studentCount', { count: recipientSummary.studentCount })
          : t('fees.form.allStudents'),
        amount: formatRupees(request.amountPaise),
        description: request.description,
        date: formatDate(request.dueAt),
      }),
      confirmLabel: t('fees.form.submit'),
    });
  }

  const issueInvoices = useAction(async (request: InvoiceRequest) => {
    if (request.recipient.type === 'batch' && !(await confirmBatchIssue(request))) {
      return;
    }
    const { invoiceCount } = await callFunction('issueInvoices', request);
    showToast(t('fees.form.issued', { count: invoiceCount }));
    releaseGuard();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return {
    control,
    recipientSummary,
    submitForm: handleSubmit(issueInvoices.run),
    isSubmitting: issueInvoices.isPending,
  };
}
