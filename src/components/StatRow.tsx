import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StatRowProps {
  stats: { value: string; label: string }[];
  isOnFeature?: boolean;
}

export function StatRow({ stats, isOnFeature = false }: StatRowProps): ReactNode {
  return (
    <Row gap="xs" align="flex-start">
      {stats.map(({ value, label }) => (
        <Column
          key={label}
          gap="none"
          fill
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="heading" align="center" color={isOnFeature ? 'onFeature' : 'text'}>
            {value}
          </Text>
          <Text
            variant="caption"
            align="center"
            color={isOnFeature ? 'onFeatureSecondary' : 'textSecondary'}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
