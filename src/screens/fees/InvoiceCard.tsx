import { formatRupees, type Invoice } from '@lamplight/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Badge, Card, Column, Icon, IconCircle, Row, Text, Touchable } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { canPayAtOnce, PayButton } from './PayButton';
import { useInvoiceLabels } from './useInvoiceLabels';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { navigate } = useMainNavigation();
  const { role } = useProfile();
  const { icon, tone, statusText, dateText, studentName } = useInvoiceLabels(invoice);
  const amountText = formatRupees(invoice.amountPaise);
  const subtitle = role === 'student' ? dateText : `${studentName} · ${dateText}`;

  return (
    <Card>
      <Touchable
        accessibilityLabel={[invoice.description, amountText, statusText, subtitle].join(', ')}
        onPress={() => navigate('Invoice', { invoiceId: invoice.id })}
      >
        <Column>
          <Row gap="md">
            <IconCircle icon={icon} tone={tone} />
            <Column gap="none" fill>
              <Text variant="subheading" numberOfLines={2}>
                {invoice.description}
              </Text>
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            </Column>
            <Icon icon={ChevronRight} color="textSecondary" />
          </Row>
          <Row justify="space-between">
            <Text variant="heading">{amountText}</Text>
            <Badge label={statusText} tone={tone} />
          </Row>
        </Column>
      </Touchable>
      {role !== 'admin' && canPayAtOnce(invoice) && <PayButton invoice={invoice} />}
    </Card>
  );
}
