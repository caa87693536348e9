import {
  formatRupees,
  isInvoiceOverdue,
  MINUTE_MS,
  sumValues,
  type Invoice,
} from '@lamplight/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  CardSkeleton,
  Column,
  ItemList,
  PillGroup,
  Row,
  Screen,
  Text,
} from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useServerTime } from '../../hooks/useServerTime';
import { usePagedSubscription } from '../../hooks/useSubscription';
import type { InvoiceFilter } from '../../services/firebase/invoices';
import { InvoiceCard } from './InvoiceCard';

const FILTERS: InvoiceFilter[] = ['due', 'paid', 'cancelled'];

function formatTotal(invoices: Invoice[]): string {
  return formatRupees(sumValues(invoices.map(invoice => invoice.amountPaise)));
}

function DueSummary({ dueInvoices }: { dueInvoices: Invoice[] }): ReactNode {
  const { t } = useTranslation();
  const currentTime = useServerTime(MINUTE_MS);
  const overdueInvoices = dueInvoices.filter(invoice => isInvoiceOverdue(invoice, currentTime));

  return (
    <Card variant="feature" gap="sm">
      <Column gap="none">
        <Text variant="bodySmall" color="onFeatureSecondary">
          {t('fees.totalDue')}
        </Text>
        <Text variant="display" color="onFeature">
          {formatTotal(dueInvoices)}
        </Text>
      </Column>
      <Row wrap>
        <Badge
          icon={ReceiptIndianRupee}
          label={t('fees.invoiceCount', { count: dueInvoices.length })}
          tone={{ foreground: 'onFeature', background: 'featureFill' }}
        />
        {overdueInvoices.length > 0 && (
          <Badge
            icon={CircleAlert}
            label={t('fees.overdueAmount', { amount: formatTotal(overdueInvoices) })}
            tone={{ foreground: 'onFeatureError', background: 'featureFill' }}
          />
        )}
      </Row>
    </Card>
  );
}

interface StudentInvoicesProps {
  header: ReactNode;
  studentIds: string[];
}

/** The screen of one student's invoices, or of those of a parent's wards. */
export function StudentInvoices({ header, studentIds }: StudentInvoicesProps): ReactNode {
  const { t } = useTranslation();
  const { invoices } = useServices();
  const [filter, setFilter] = useState<InvoiceFilter>('due');
  const page = usePagedSubscription([studentIds, filter], maxCount =>
    invoices.subscribeToStudentInvoices(studentIds, filter, maxCount),
  );
  const loadedInvoices = getLoadedData(page.state) ?? [];
  // The sum of a partly loaded list would understate the dues.
  const hasSummary = filter === 'due' && loadedInvoices.length > 0 && !page.hasMore;

  return (
    <Screen
      header={
        <>
          {header}
          <PillGroup
            options={FILTERS.map(value => ({ value, label: t(`fees.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        {...page}
        header={hasSummary && <DueSummary dueInvoices={loadedInvoices} />}
        skeleton={<CardSkeleton count={3} />}
        empty={{
          icon: ReceiptIndianRupee,
          title: t(`fees.empty.${filter}.title`),
          message: t(`fees.empty.${filter}.message`),
        }}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
      />
    </Screen>
  );
}
