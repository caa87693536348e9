import { formatRupees, type Invoice } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { Avatar, Badge, Column, ListRow, Text } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useInvoiceLabels } from '../useInvoiceLabels';

/** A row of the admin's list, which leads with the student. */
export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { navigate } = useMainNavigation();
  const { tone, statusText, dateText, studentName } = useInvoiceLabels(invoice);
  const { description } = invoice;
  const amountText = formatRupees(invoice.amountPaise);

  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={`${description}\n${dateText}`}
      accessibilityLabel={[studentName, description, amountText, statusText, dateText].join(', ')}
      onPress={() => navigate('Invoice', { invoiceId: invoice.id })}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="label">{amountText}</Text>
          <Badge label={statusText} tone={tone} />
        </Column>
      }
    />
  );
}
