import { hasDoubtfulKey, sortByDifficulty, type QuestionReport } from '@lamplight/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, ItemList, PillGroup } from '../../components';
import { getLoadedData, mapLoadState, type LoadState } from '../../hooks/loadState';
import { QuestionCard } from './QuestionCard';
import type { TestAnalysis } from './useTestAnalysis';

const VIEWS = ['all', 'hardest', 'doubtful'] as const;
type QuestionView = (typeof VIEWS)[number];

const SELECTOR_BY_VIEW: Record<QuestionView, (questions: QuestionReport[]) => QuestionReport[]> = {
  all: questions => questions,
  hardest: sortByDifficulty,
  doubtful: questions => questions.filter(hasDoubtfulKey),
};

interface QuestionsTabProps {
  testId: string;
  analysis: LoadState<TestAnalysis | null>;
}

export function QuestionsTab({ testId, analysis }: QuestionsTabProps): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<QuestionView>('all');
  const hasAttempts = Boolean(getLoadedData(analysis)?.report?.attemptCount);

  return (
    <ItemList
      state={mapLoadState(analysis, data => SELECTOR_BY_VIEW[view](data?.questions ?? []))}
      header={
        hasAttempts && (
          <PillGroup
            options={VIEWS.map(value => ({ value, label: t(`reports.questions.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
      skeleton={<CardSkeleton count={4} />}
      empty={{
        icon: BadgeCheck,
        tone: 'success',
        title: t('reports.questions.empty.title'),
        message: t('reports.questions.empty.message'),
      }}
      renderItem={question => <QuestionCard testId={testId} question={question} />}
    />
  );
}
