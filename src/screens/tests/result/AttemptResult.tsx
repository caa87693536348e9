import {
  calculatePenaltyMarks,
  formatScore,
  isKeyReleased,
  type Attempt,
  type Test,
} from '@lamplight/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel, ListRow } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useProfile } from '../../../hooks/useUserScope';
import { formatShortDuration } from '../common/formatShortDuration';
import { OutcomeCard } from '../common/OutcomeCard';
import { ResultNotices } from './ResultNotices';
import { ScoreCard } from './ScoreCard';
import { SubjectScores } from './SubjectScores';

interface AttemptResultProps {
  /** Finalized. */
  attempt: Attempt;
  test: Test | null;
}

export function AttemptResult({ attempt, test }: AttemptResultProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const isOwnAttempt = useProfile().id === attempt.studentId;
  const counts = {
    correctCount: attempt.correctCount ?? 0,
    wrongCount: attempt.wrongCount ?? 0,
    unansweredCount: attempt.unansweredCount ?? 0,
  };
  const practiceCount = counts.wrongCount + counts.unansweredCount;
  const bonusCount = attempt.questionCount - counts.correctCount - practiceCount;
  const penaltyMarks = calculatePenaltyMarks({ ...attempt, ...counts });
  const { startedAt, submittedAt, deadline } = attempt;
  const canPractise = isOwnAttempt && test !== null && isKeyReleased(test, attempt);

  return (
    <>
      <ScoreCard attempt={attempt} counts={counts} closesAt={(test ?? attempt).closesAt} />
      <ResultNotices attempt={attempt} />
      <OutcomeCard {...counts} bonusCount={bonusCount}>
        {penaltyMarks > 0 && (
          <IconLabel
            icon={CircleMinus}
            label={t('tests.result.marksLost', {
              count: penaltyMarks,
              marks: formatScore(penaltyMarks),
            })}
          />
        )}
        <IconLabel
          icon={Clock}
          label={t('tests.result.timeTaken', {
            duration: formatShortDuration(t, (submittedAt ?? deadline) - startedAt),
            allowedDuration: formatShortDuration(t, deadline - startedAt),
          })}
        />
      </OutcomeCard>
      {attempt.subjectScores ? (
        <SubjectScores subjectScores={attempt.subjectScores} />
      ) : (
        <ListRow
          icon={Lock}
          tone="info"
          title={t('tests.result.keyPendingTitle')}
          subtitle={t('tests.result.keyPendingMessage')}
        />
      )}
      {canPractise && practiceCount > 0 && (
        <ListRow
          icon={Repeat}
          tone="flagged"
          title={t('tests.result.practiceTitle')}
          subtitle={t('tests.result.practiceMessage', { count: practiceCount })}
          onPress={() => navigate('Practice', { testIds: [attempt.testId] })}
        />
      )}
    </>
  );
}
