import { hasDoubtfulKey } from '@lamplight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  wrapInScrollContent,
} from '../../components';
import {
  ExplanationCard,
  OptionList,
  QuestionHeading,
  QuestionPrompt,
} from '../../components/questions';
import { getLoadedData } from '../../hooks/loadState';
import type { ScreenProps } from '../../navigation/types';
import { DoubtfulKeyNotice } from './DoubtfulKeyCard';
import { QuestionBadge } from './QuestionCard';
import { QuestionFiguresCard } from './QuestionFiguresCard';
import { useQuestionReport } from './useQuestionReport';

export function QuestionReportScreen({
  route,
  navigation,
}: ScreenProps<'QuestionReport'>): ReactNode {
  const { testId, questionId } = route.params;
  const { t } = useTranslation();
  const state = useQuestionReport(testId, questionId);
  const data = getLoadedData(state);

  const footer = data && (
    <>
      <IconButton
        icon={ChevronLeft}
        shape="square"
        accessibilityLabel={t('common.previous')}
        isDisabled={data.previousId === undefined}
        onPress={() => navigation.setParams({ questionId: data.previousId })}
      />
      <Button
        variant={hasDoubtfulKey(data.question) ? 'primary' : 'secondary'}
        fill
        label={t('reports.regrade.title')}
        onPress={() => navigation.navigate('Regrade', { testId, questionId })}
      />
      <IconButton
        icon={ChevronRight}
        shape="square"
        accessibilityLabel={t('common.next')}
        isDisabled={data.nextId === undefined}
        onPress={() => navigation.setParams({ questionId: data.nextId })}
      />
    </>
  );

  return (
    <Screen
      hasGradient={false}
      header={<ScreenHeader title={t('reports.question.title')} subtitle={data?.test.title} />}
      footer={footer}
    >
      <StateView
        state={state}
        skeleton={<CardSkeleton count={3} />}
        wrapPlaceholder={wrapInScrollContent}
      >
        {({ test, question }) => (
          <ScrollContent key={question.id}>
            <QuestionHeading questionNumber={question.number} questionCount={test.questionCount}>
              <QuestionBadge question={question} />
            </QuestionHeading>
            <QuestionPrompt question={question} isCompact />
            <OptionList
              options={question.options}
              correctIndexes={question.correctIndexes}
              sharePercentages={question.figures?.optionPercentages}
            />
            <DoubtfulKeyNotice question={question} />
            {question.figures && <QuestionFiguresCard figures={question.figures} />}
            <ExplanationCard questionKey={question} />
          </ScrollContent>
        )}
      </StateView>
    </Screen>
  );
}
