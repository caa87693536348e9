import type { Doubt } from '@lamplight/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Text } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';

/** What the student can do next, at the end of the thread. */
export function DoubtResolution({ doubt }: { doubt: Doubt }): ReactNode {
  const { t } = useTranslation();
  const { doubts } = useServices();
  const closeAction = useAction(() => doubts.closeDoubt(doubt.id));

  if (doubt.status === 'answered') {
    return (
      <Card>
        <Column gap="none">
          <Text variant="label">{t('doubts.thread.isClear')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('doubts.thread.hints.answered')}
          </Text>
        </Column>
        <Button
          variant="strong"
          isCompact
          icon={Check}
          label={t('doubts.thread.closeAnswered')}
          isLoading={closeAction.isPending}
          onPress={closeAction.run}
        />
      </Card>
    );
  }
  return (
    <Column gap="none" align="center">
      <Text variant="caption" color="textSecondary" align="center">
        {t(`doubts.thread.hints.${doubt.status}`)}
      </Text>
      {doubt.status === 'open' && (
        <Button variant="text" label={t('doubts.thread.closeOpen')} onPress={closeAction.run} />
      )}
    </Column>
  );
}
