import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../../components';
import { OutcomeCard } from '../common/OutcomeCard';
import { ScoreRing } from '../common/ScoreRing';
import type { PracticeSession } from './usePracticeSession';

export function PracticeSummary({ session }: { session: PracticeSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, seenCount, listItems, restartSession } = session;
  const correctItems = listItems('correct');
  const correctCount = correctItems.length;
  const remainingItems = items.filter(item => !correctItems.includes(item));

  return (
    <Screen
      header={<ScreenHeader title={t('tests.practice.title')} />}
      footer={<Button fill label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <Card variant="feature">
          <Row gap="lg">
            <ScoreRing
              fraction={correctCount / seenCount}
              value={String(correctCount)}
              caption={t('tests.result.outOf', { total: seenCount })}
              accessibilityLabel={t('tests.practice.scoreLabel', { correctCount, seenCount })}
            />
            <Column gap="xs" fill>
              <Text variant="heading" color="onFeature" role="heading">
                {t(remainingItems.length > 0 ? 'tests.practice.done' : 'tests.practice.allCorrect')}
              </Text>
              <Text variant="bodySmall" color="onFeatureSecondary">
                {t('tests.practice.noEffect')}
              </Text>
            </Column>
          </Row>
        </Card>
        <OutcomeCard
          correctCount={correctCount}
          wrongCount={listItems('wrong').length}
          unansweredCount={listItems('skipped').length}
        />
        {remainingItems.length > 0 && (
          <ListRow
            icon={Repeat}
            tone="flagged"
            title={t('tests.practice.again')}
            subtitle={t('tests.practice.remaining', { count: remainingItems.length })}
            onPress={() => restartSession(remainingItems)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
