import { formatMarks, type Test } from '@lamplight/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconLabel, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { Countdown } from '../common/Countdown';
import { AnswerProgress } from '../common/QuestionControls';
import type { InProgressItem } from './testItems';
import { useAttemptProgress } from './useAttemptProgress';
import { useBatchLabel } from './useBatchLabel';

export function InProgressCard({ item }: { item: InProgressItem }): ReactNode {
  const { t } = useTranslation();
  const { title, deadline, questionCount } = item;
  const { phase, answeredCount, section, openAttempt } = useAttemptProgress(item);
  const actionLabel = t(phase === 'active' ? 'tests.list.resume' : 'tests.list.view');

  return (
    <Card variant="outlined">
      <Row justify="space-between">
        <Badge
          tone="accent"
          label={
            section ? t('tests.section.position', { ...section }) : t(`tests.list.phases.${phase}`)
          }
        />
        <Countdown endsAt={section?.endsAt ?? deadline} />
      </Row>
      <Text variant="subheading">{title}</Text>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('tests.answeredCount', { answeredCount, questionCount })}
        </Text>
        <AnswerProgress answeredCount={answeredCount} questionCount={questionCount} />
      </Column>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${title}`}
        onPress={openAttempt}
      />
    </Card>
  );
}

export function OpenTestCard({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const batchLabel = useBatchLabel(test);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Badge tone="success" label={t('tests.list.open')} />
        <Text variant="caption" color="textSecondary">
          {t('tests.list.closes', { time: formatInlineDateTime(test.closesAt) })}
        </Text>
      </Row>
      <Column gap="sm">
        <Column gap="none">
          <Text variant="subheading">{test.title}</Text>
          {batchLabel !== null && (
            <Text variant="caption" color="textSecondary">
              {batchLabel}
            </Text>
          )}
        </Column>
        <Row gap="md" wrap>
          <IconLabel
            icon={ListChecks}
            label={t('tests.questionCount', { count: test.questionCount })}
          />
          <IconLabel icon={Clock} label={t('common.time.minutes', { minutes: test.durationMin })} />
          {test.negativeMark > 0 && (
            <IconLabel
              icon={CircleMinus}
              label={t('tests.list.penalty', { marks: formatMarks(test.negativeMark) })}
            />
          )}
        </Row>
      </Column>
      <Button
        variant="strong"
        label={t('tests.list.startTest')}
        accessibilityLabel={`${t('tests.list.startTest')}: ${test.title}`}
        onPress={() => navigate('TestInstructions', { testId: test.id })}
      />
    </Card>
  );
}
