import { formatScore, type Attempt, type RegradeNotice } from '@lamplight/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components';
import { useProfile, useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptStore } from '../../../store/attempts/attemptStore';

function RegradeMessage({
  attempt,
  notice,
}: {
  attempt: Attempt;
  notice: RegradeNotice;
}): ReactNode {
  const { t } = useTranslation();
  const { previousRank, questionIds } = notice;
  const { rank } = attempt;
  const previousScore = formatScore(notice.previousScore);
  const score = formatScore(attempt.score ?? 0);

  const sentences = [
    score === previousScore
      ? t('tests.regrade.sameScore', { score })
      : t('tests.regrade.newScore', { previousScore, score }),
  ];
  if (previousRank !== null && rank !== null) {
    sentences.push(
      rank === previousRank
        ? t('tests.regrade.sameRank', { rank })
        : t('tests.regrade.newRank', { previousRank, rank }),
    );
  }
  return (
    <Notice
      icon={PencilLine}
      title={t('tests.regrade.title', { count: questionIds.length })}
      message={sentences.join(' ')}
    />
  );
}

export function ResultNotices({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const isOwnAttempt = useProfile().id === attempt.studentId;
  const lostNumbers = useStore(
    useUserInstance(createAttemptStore),
    state => state.lostQuestionNumbers[attempt.testId],
  );

  return (
    <>
      {attempt.regradeNotice && <RegradeMessage attempt={attempt} notice={attempt.regradeNotice} />}
      {attempt.status === 'auto_submitted' && (
        <Notice
          tone="accent"
          icon={AlarmClock}
          title={t('tests.result.autoSubmittedTitle')}
          message={t(
            isOwnAttempt ? 'tests.result.autoSubmitted' : 'tests.result.autoSubmittedOther',
          )}
        />
      )}
      {lostNumbers && (
        <Notice
          tone="error"
          icon={CloudOff}
          title={t('tests.result.lostTitle', { count: lostNumbers.length })}
          message={t('tests.result.lostMessage', {
            count: lostNumbers.length,
            questionNumbers: lostNumbers.join(', '),
          })}
        />
      )}
    </>
  );
}
