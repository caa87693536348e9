import { formatRupees, type Invoice } from '@lamplight/domain';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { canPayAtOnce, PayButton } from './PayButton';
import { useInvoiceLabels } from './useInvoiceLabels';

const MAX_ROW_COUNT = 2;

function DueInvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { role } = useProfile();
  const { displayStatus, icon, tone } = useInvoiceLabels(invoice);
  const stateText = t(`fees.rowStates.${displayStatus}`, { date: formatDate(invoice.dueAt) });

  return (
    <ListRow
      icon={icon}
      tone={tone === 'accent' ? 'error' : tone}
      title={invoice.description}
      subtitle={`${formatRupees(invoice.amountPaise)} · ${stateText}`}
      subtitleColor={tone === 'error' ? 'error' : undefined}
      onPress={() => navigate('Invoice', { invoiceId: invoice.id })}
      action={
        role !== 'admin' &&
        canPayAtOnce(invoice) && (
          <PayButton invoice={invoice} variant={role === 'parent' ? 'primary' : 'secondary'} />
        )
      }
    />
  );
}

export function DueInvoiceRows({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { invoices } = useServices();
  const isAdmin = useProfile().role === 'admin';
  const state = useSubscription([studentId], () =>
    invoices.subscribeToStudentInvoices([studentId], 'due', MAX_ROW_COUNT + 1),
  );

  function renderLinkRow(title: string, subtitle: string): ReactNode {
    return (
      <ListRow
        icon={ReceiptIndianRupee}
        tone="neutral"
        title={title}
        subtitle={subtitle}
        onPress={() => navigate('Invoices', { studentId })}
      />
    );
  }

  function renderLastRow(dueCount: number): ReactNode {
    if (dueCount === 0) {
      return renderLinkRow(t('fees.noneDue'), t('fees.seeReceipts'));
    }
    if (dueCount > MAX_ROW_COUNT) {
      return renderLinkRow(t('fees.moreDue'), t('fees.seeAllInvoices'));
    }
    // An admin has no other way to one student's receipts.
    return isAdmin && renderLinkRow(t('fees.seeAllInvoices'), t('fees.seeReceipts'));
  }

  // The list is wrapped, because its empty row is a link and not StateView's placeholder.
  return (
    <StateView isCompact state={mapLoadState(state, dueInvoices => ({ dueInvoices }))}>
      {({ dueInvoices }) => (
        <>
          {dueInvoices.slice(0, MAX_ROW_COUNT).map(invoice => (
            <DueInvoiceRow key={invoice.id} invoice={invoice} />
          ))}
          {renderLastRow(dueInvoices.length)}
        </>
      )}
    </StateView>
  );
}
