import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';

export function Instructions({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <Text variant="label" role="heading">
        {t('assignments.instructions')}
      </Text>
      <Text variant="bodySmall" selectable>
        {text}
      </Text>
    </Card>
  );
}
