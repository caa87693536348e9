import { formatRupees, type Invoice } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconCircle, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useInvoiceLabels } from '../useInvoiceLabels';
import { useInvoiceDetails } from './useInvoiceDetails';

export function InvoiceSummary({ invoice }: { invoice: Invoice }): ReactNode {
  const { icon, tone, statusText } = useInvoiceLabels(invoice);
  return (
    <Card variant="feature" style={styles.summary}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <Column gap="none">
        <Text variant="display" color="onFeature" align="center">
          {formatRupees(invoice.amountPaise)}
        </Text>
        <Text color="onFeatureSecondary" align="center">
          {invoice.description}
        </Text>
      </Column>
      <Row aria-live="polite">
        <Badge label={statusText} tone={tone} />
      </Row>
    </Card>
  );
}

export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <Card>
      {useInvoiceDetails(invoice).map(({ label, value }) => (
        <Row key={label} gap="lg" align="flex-start">
          <Text variant="bodySmall" color="textSecondary">
            {label}
          </Text>
          <Text variant="label" align="right" selectable fill>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xl },
});
