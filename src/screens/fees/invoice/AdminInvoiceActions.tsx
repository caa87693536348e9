import { formatRupees, isInvoiceOpen, type Invoice } from '@lamplight/domain';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { confirmAction } from '../../../store/dialogStore';
import { showToast } from '../../../store/toastStore';

export function AdminInvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { callFunction } = useServices();
  const { id: invoiceId, issueId, studentId, batchName, description } = invoice;
  const isOpen = isInvoiceOpen(invoice);
  const isSettled = invoice.status === 'settled';
  const amount = formatRupees(invoice.amountPaise);
  const dialogOptions = { cancelLabel: t('fees.cancel.keep'), isDestructive: true };

  const cancelInvoice = useAction(async () => {
    const isConfirmed = await confirmAction({
      ...dialogOptions,
      title: t('fees.cancel.title'),
      message: t('fees.cancel.message', { amount }),
      confirmLabel: t('fees.cancel.action'),
    });
    if (isConfirmed) {
      await callFunction('cancelInvoice', { invoiceId });
      showToast(t('fees.cancel.done'));
    }
  });

  const cancelIssue = useAction(async () => {
    const isConfirmed = await confirmAction({
      ...dialogOptions,
      title: t('fees.cancel.issueTitle', { batchName }),
      message: t('fees.cancel.issueMessage', { description }),
      confirmLabel: t('fees.cancel.issueAction'),
    });
    if (isConfirmed) {
      const { cancelledCount } = await callFunction('cancelIssue', { issueId });
      showToast(t('fees.cancel.issueDone', { count: cancelledCount }));
    }
  });

  const undoSettlement = useAction(async () => {
    const isConfirmed = await confirmAction({
      ...dialogOptions,
      title: t('fees.settle.undoTitle'),
      message: t('fees.settle.undoMessage', { amount }),
      confirmLabel: t('fees.settle.undo'),
    });
    if (isConfirmed) {
      await callFunction('undoSettlement', { invoiceId });
      showToast(t('fees.settle.undone'));
    }
  });

  if (studentId === null && !isOpen && !isSettled) {
    return null;
  }
  const destructiveRowProps = {
    tone: 'error',
    trailing: null,
    isDisabled: cancelInvoice.isPending || cancelIssue.isPending || undoSettlement.isPending,
  } as const;
  return (
    <RowGroup>
      {studentId !== null && (
        <ListRow
          icon={UserRound}
          tone="info"
          title={t('fees.invoice.viewStudent')}
          onPress={() => navigate('Person', { userId: studentId })}
        />
      )}
      {isOpen && (
        <ListRow
          {...destructiveRowProps}
          icon={Ban}
          title={t('fees.cancel.action')}
          onPress={cancelInvoice.run}
        />
      )}
      {isOpen && batchName !== null && (
        <ListRow
          {...destructiveRowProps}
          icon={Users}
          title={t('fees.cancel.issueAction')}
          onPress={cancelIssue.run}
        />
      )}
      {isSettled && (
        <ListRow
          {...destructiveRowProps}
          icon={RotateCcw}
          title={t('fees.settle.undo')}
          onPress={undoSettlement.run}
        />
      )}
    </RowGroup>
  );
}
