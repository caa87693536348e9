import {
  formatScore,
  hasDoubtfulKey,
  sortByDifficulty,
  type QuestionReport,
  type SubjectAverage,
  type Test,
  type TestReport,
} from '@lamplight/domain';
import Copy from 'lucide-react-native/icons/copy';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  ScrollContent,
  SectionHeader,
  Skeleton,
  StateView,
  StatRow,
} from '../../components';
import type { LoadState } from '../../hooks/loadState';
import { radii } from '../../theme';
import { CopySheet } from '../authoring/actions/CopySheet';
import { DistributionChart } from './DistributionChart';
import { DoubtfulKeyCard } from './DoubtfulKeyCard';
import { formatOptionalScore, getPercentageColor } from './format';
import { LabelledBar } from './LabelledBar';
import { QuestionCard } from './QuestionCard';
import { TestDetails } from './TestDetails';
import type { TestAnalysis } from './useTestAnalysis';

const HARDEST_QUESTION_COUNT = 3;
/** The Questions tab lists them all. */
const MAX_DOUBTFUL_QUESTION_COUNT = 5;

export function OverviewSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={80} radius={radii.feature} />
      <Skeleton height={230} radius={radii.card} />
      <Skeleton height={18} width="40%" />
      <Skeleton height={180} radius={radii.card} />
    </>
  );
}

function SubjectAverages({ averages }: { averages: SubjectAverage[] }): ReactNode {
  const { t } = useTranslation();
  if (averages.length < 2) {
    return null;
  }
  const weakestFirst = averages
    .map(({ subject, averageScore, totalMarks }) => ({
      subject,
      percentage: (averageScore / totalMarks) * 100,
    }))
    .sort((left, right) => left.percentage - right.percentage);
  return (
    <>
      <SectionHeader title={t('reports.overview.bySubject')} />
      <Card>
        {weakestFirst.map(({ subject, percentage }) => (
          <LabelledBar
            key={subject}
            label={subject ?? t('reports.overview.otherSubject')}
            percentage={percentage}
            color={getPercentageColor(percentage)}
          />
        ))}
      </Card>
    </>
  );
}

interface FindingsProps {
  report: TestReport;
  questions: QuestionReport[];
  onCopy: () => void;
}

function Findings({ report, questions, onCopy }: FindingsProps): ReactNode {
  const { t } = useTranslation();
  const { id: testId, attemptCount, absentCount, averageScore, highestScore } = report;
  if (averageScore === null) {
    return (
      <EmptyState
        icon={UserX}
        title={t('reports.overview.noAttempts.title')}
        message={t('reports.overview.noAttempts.message')}
        action={{ label: t('reports.overview.noAttempts.action'), icon: Copy, onPress: onCopy }}
      />
    );
  }
  const doubtfulQuestions = questions.filter(hasDoubtfulKey).slice(0, MAX_DOUBTFUL_QUESTION_COUNT);
  const hardestQuestions = sortByDifficulty(questions)
    .filter(question => !hasDoubtfulKey(question))
    .slice(0, HARDEST_QUESTION_COUNT);

  return (
    <>
      <Card variant="feature">
        <StatRow
          isOnFeature
          stats={[
            {
              label: t('reports.overview.tookTest'),
              value: `${attemptCount}/${attemptCount + absentCount}`,
            },
            { label: t('reports.overview.average'), value: formatScore(averageScore) },
            { label: t('reports.overview.highest'), value: formatOptionalScore(highestScore) },
          ]}
        />
      </Card>
      <DistributionChart bins={report.distribution} averageScore={averageScore} />
      {doubtfulQuestions.length > 0 && <SectionHeader title={t('reports.doubtful.title')} />}
      {doubtfulQuestions.map(question => (
        <DoubtfulKeyCard key={question.id} testId={testId} question={question} />
      ))}
      <SubjectAverages averages={report.subjectAverages} />
      {hardestQuestions.length > 0 && <SectionHeader title={t('reports.overview.hardest')} />}
      {hardestQuestions.map(question => (
        <QuestionCard key={question.id} testId={testId} question={question} />
      ))}
    </>
  );
}

interface RankedOverviewProps {
  test: Test;
  analysis: LoadState<TestAnalysis | null>;
}

export function RankedOverview({ test, analysis }: RankedOverviewProps): ReactNode {
  const { t } = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  const openCopySheet = (): void => setIsCopying(true);
  return (
    <ScrollContent>
      {test.status === 'closed' && <Notice message={t('reports.overview.regrading')} />}
      <StateView state={analysis} skeleton={<OverviewSkeleton />}>
        {({ report, questions }) =>
          report ? (
            <Findings report={report} questions={questions} onCopy={openCopySheet} />
          ) : (
            <OverviewSkeleton />
          )
        }
      </StateView>
      <TestDetails test={test} />
      <Button
        variant="secondary"
        icon={Copy}
        label={t('authoring.actions.copy')}
        onPress={openCopySheet}
      />
      <CopySheet test={test} isVisible={isCopying} onClose={() => setIsCopying(false)} />
    </ScrollContent>
  );
}
