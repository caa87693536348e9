import type { ReactNode } from 'react';
import { Text } from '../../components';

export function Marks({ marks, maxMarks }: { marks?: number; maxMarks: number }): ReactNode {
  return (
    <Text variant="heading">
      {marks}
      <Text variant="caption" weight="semibold" color="textSecondary">
        /{maxMarks}
      </Text>
    </Text>
  );
}
