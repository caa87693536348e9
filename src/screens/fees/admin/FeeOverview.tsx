import { formatRupees } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, Row, Skeleton, StateView, Text } from '../../../components';
import { combineLoadStates } from '../../../hooks/loadState';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii } from '../../../theme';
import { RefundsRow } from './RefundsRow';
import { useDayStart, useFeeTotal } from './useFeeTotal';

export function FeeOverview(): ReactNode {
  const { t } = useTranslation();
  const month = useFormatters().formatPattern(useDayStart(), 'MMMM');
  const state = combineLoadStates({
    collected: useFeeTotal('collectedThisMonth'),
    due: useFeeTotal('due'),
    overdue: useFeeTotal('overdue'),
    refunds: useFeeTotal('refunds'),
  });

  return (
    <StateView isCompact state={state} skeleton={<Skeleton height={166} radius={radii.feature} />}>
      {totals => (
        <>
          <Card variant="feature">
            <Column gap="none">
              <Row justify="space-between" wrap>
                <Text variant="bodySmall" color="onFeatureSecondary">
                  {t('fees.admin.collectedIn', { month })}
                </Text>
                <Badge
                  label={t('fees.admin.paymentCount', { count: totals.collected.count })}
                  tone={{ foreground: 'onFeatureSuccess', background: 'featureFill' }}
                />
              </Row>
              <Text variant="display" color="onFeature">
                {formatRupees(totals.collected.amountPaise)}
              </Text>
            </Column>
            <Divider color="featureFill" />
            <Column gap="xs">
              {(['due', 'overdue'] as const).map(name => (
                <Row key={name}>
                  <Text variant="bodySmall" color="onFeatureSecondary" fill>
                    {`${t(`fees.filters.${name}`)} (${totals[name].count})`}
                  </Text>
                  <Text variant="subheading" color="onFeature">
                    {formatRupees(totals[name].amountPaise)}
                  </Text>
                </Row>
              ))}
            </Column>
          </Card>
          <RefundsRow {...totals.refunds} />
        </>
      )}
    </StateView>
  );
}
