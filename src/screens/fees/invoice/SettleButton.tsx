import {
  formatRupees,
  SETTLEMENT_METHODS,
  settlementSchema,
  type Invoice,
  type Settlement,
} from '@lamplight/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Field,
  FormTextField,
  Notice,
  PillGroup,
  Sheet,
  Text,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showToast } from '../../../store/toastStore';

/** Opens the form in which an admin records a payment that was made at the office. */
export function SettleButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit } = useSchemaForm(settlementSchema, {
    method: 'cash',
    reference: '',
  });
  const { field: method } = useController({ control, name: 'method' });
  const amount = formatRupees(invoice.amountPaise);

  const settleInvoice = useAction(
    async (settlement: Settlement) => {
      await callFunction('settleInvoice', { invoiceId: invoice.id, ...settlement });
      showToast(t('fees.settle.done'));
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <Button
        fill
        icon={HandCoins}
        label={t('fees.settle.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('fees.settle.action')}
        footer={
          <Button
            fill
            label={t('fees.settle.confirm', { amount })}
            isLoading={settleInvoice.isPending}
            onPress={handleSubmit(settleInvoice.run)}
          />
        }
      >
        <Text variant="bodySmall" color="textSecondary">
          {t('fees.settle.message', { name: invoice.studentName ?? t('fees.deletedStudent') })}
        </Text>
        {invoice.status === 'pending' && (
          <Notice tone="accent" message={t('fees.settle.pendingWarning')} />
        )}
        <Field label={t('fees.invoice.fields.method')}>
          <PillGroup
            layout="wrap"
            options={SETTLEMENT_METHODS.map(value => ({
              value,
              label: t(`fees.settle.methods.${value}`),
            }))}
            value={method.value}
            onChange={method.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="reference"
          label={t('fees.settle.reference')}
          hint={t('fees.settle.referenceHint')}
          autoComplete="off"
          autoCorrect={false}
        />
        <ErrorNotice error={settleInvoice.error} />
      </Sheet>
    </>
  );
}
