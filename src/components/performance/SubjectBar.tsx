import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '..';
import { formatPercentage } from '../../i18n/formatFigures';

interface SubjectBarProps {
  subject: string;
  percentage: number;
  isWeak: boolean;
  /** Shown before the percentage. */
  accessory?: ReactNode;
}

export function SubjectBar({ subject, percentage, isWeak, accessory }: SubjectBarProps): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="bodySmall" numberOfLines={2} fill>
          {subject}
        </Text>
        {accessory}
        <Text variant="label">{formatPercentage(percentage)}</Text>
      </Row>
      <ProgressBar
        fraction={percentage / 100}
        color={isWeak ? 'error' : 'success'}
        accessibilityLabel={subject}
      />
    </Column>
  );
}
