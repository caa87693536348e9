import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Text } from '../../../components';
import type { ActiveSection, LocalAttempt } from '../../../store/attempts/localAttempt';
import { Countdown } from '../common/Countdown';

export interface RunnerProps {
  attempt: LocalAttempt;
  section: ActiveSection;
}

export function RunnerHeader({ attempt, section }: RunnerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sectionCount = attempt.sections.length;
  // A queued submission must arrive before the deadline, whichever section is running.
  const hasSectionTimer = sectionCount > 1 && attempt.status !== 'submitting';

  return (
    <Row gap="md">
      <IconButton
        icon={X}
        accessibilityLabel={t('tests.leave.action')}
        onPress={navigation.goBack}
      />
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={hasSectionTimer ? 1 : 2}>
          {attempt.testTitle}
        </Text>
        {hasSectionTimer && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('tests.section.position', { sectionNumber: section.index + 1, sectionCount })}
          </Text>
        )}
      </Column>
      <Countdown endsAt={hasSectionTimer ? section.endsAt : attempt.deadline} variant="pill" />
    </Row>
  );
}
