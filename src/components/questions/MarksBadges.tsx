import { formatMarks, type QuestionOutcome } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

interface MarksBadgesProps {
  marks: number;
  negativeMark: number;
}

/** What a question can earn and lose: `+1` and `−1/3`. */
export function MarksBadges({ marks, negativeMark }: MarksBadgesProps): ReactNode {
  return (
    <>
      <Badge tone="success" label={`+${formatMarks(marks)}`} />
      {negativeMark > 0 && <Badge tone="error" label={`−${formatMarks(negativeMark)}`} />}
    </>
  );
}

/** What an answer earned or lost. */
export function OutcomeBadge({
  outcome,
  marks,
  negativeMark,
}: MarksBadgesProps & { outcome: QuestionOutcome }): ReactNode {
  const { t } = useTranslation();
  switch (outcome) {
    case 'correct':
      return <Badge tone="success" label={`+${formatMarks(marks)}`} />;
    case 'bonus':
      return <Badge tone="info" label={t('tests.question.bonus', { marks: formatMarks(marks) })} />;
    case 'wrong':
      return (
        <Badge
          tone="error"
          label={negativeMark > 0 ? `−${formatMarks(negativeMark)}` : t('tests.question.wrong')}
        />
      );
    case 'skipped':
      return <Badge label={t('tests.question.skipped')} />;
  }
}
