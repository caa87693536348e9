import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../components';
import { formatPercentage } from '../../i18n/formatFigures';
import type { ColorName } from '../../theme';

interface LabelledBarProps {
  label: string;
  percentage: number;
  color: ColorName;
}

export function LabelledBar({ label, percentage, color }: LabelledBarProps): ReactNode {
  const value = formatPercentage(percentage);
  return (
    <Column gap="xs">
      <Row aria-hidden>
        <Text variant="bodySmall" fill>
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Row>
      <ProgressBar
        fraction={percentage / 100}
        color={color}
        accessibilityLabel={`${label}: ${value}`}
      />
    </Column>
  );
}
