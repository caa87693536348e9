import { countAnswers, countFlags } from '@lamplight/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Notice, Sheet, StatRow, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useAppScope';
import { Countdown } from '../common/Countdown';
import type { RunnerProps } from './RunnerHeader';

interface SubmitSheetProps extends RunnerProps {
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function SubmitSheet({
  attempt,
  section,
  isVisible,
  onClose,
  onConfirm,
}: SubmitSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const answeredCount = countAnswers(attempt.responses);
  const unopenedSectionCount = attempt.sections.length - section.index - 1;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('tests.submit.title')}
      accessory={<Countdown endsAt={section.endsAt} />}
      // Next, Finish and "Submit test" all occupy the bottom row. Cancel goes there, so that a
      // repeated tap cannot confirm.
      footer={
        <Column gap="sm" fill>
          <Button label={t('tests.submit.confirm')} onPress={onConfirm} />
          <Button label={t('tests.submit.cancel')} variant="secondary" onPress={onClose} />
        </Column>
      }
    >
      <Card>
        <StatRow
          stats={[
            { label: t('tests.palette.states.answered'), value: String(answeredCount) },
            {
              label: t('tests.palette.states.notAnswered'),
              value: String(attempt.questionCount - answeredCount),
            },
            {
              label: t('tests.palette.states.flagged'),
              value: String(countFlags(attempt.responses)),
            },
          ]}
        />
      </Card>
      {unopenedSectionCount > 0 && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          message={t('tests.submit.unopenedSections', { count: unopenedSectionCount })}
        />
      )}
      {!isOnline && <Notice tone="accent" icon={WifiOff} message={t('tests.submit.offline')} />}
      <Text variant="bodySmall" color="textSecondary">
        {t('tests.submit.message')}
      </Text>
    </Sheet>
  );
}
