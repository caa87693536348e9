import { getQuestionOutcome } from '@lamplight/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Badge, Button, Screen, ScreenHeader } from '../../../components';
import {
  ExplanationCard,
  OptionList,
  QuestionHeading,
  QuestionPage,
  QuestionPrompt,
} from '../../../components/questions';
import { AskDoubtButton } from '../common/AskDoubtButton';
import { AnswerProgress, PreviousButton } from '../common/QuestionControls';
import type { PracticeSession } from './usePracticeSession';

export function PracticeQuestion({ session }: { session: PracticeSession }): ReactNode {
  const { t } = useTranslation();
  const { items, itemIndex, answers, moveBy, finishSession } = session;
  const { id, test, question } = items[itemIndex]!;
  const answer = answers[id] ?? null;
  const isAnswered = answer !== null;
  const isLast = itemIndex === items.length - 1;

  function selectOption(optionIndex: number): void {
    session.selectOption(optionIndex);
    AccessibilityInfo.announceForAccessibility(
      t(`tests.review.states.${getQuestionOutcome(question, optionIndex)}`),
    );
  }

  return (
    <Screen
      hasGradient={false}
      header={
        <>
          <ScreenHeader
            title={t('tests.practice.title')}
            subtitle={test.title}
            actions={
              !isLast && (
                <Button variant="text" label={t('tests.practice.end')} onPress={finishSession} />
              )
            }
          />
          <AnswerProgress
            answeredCount={Object.keys(answers).length}
            questionCount={items.length}
          />
        </>
      }
      footer={
        <>
          <PreviousButton isDisabled={itemIndex === 0} onPress={() => moveBy(-1)} />
          {isAnswered && <AskDoubtButton test={test} question={question} />}
          {isLast ? (
            <Button
              fill
              variant="strong"
              label={t('tests.runner.finish')}
              onPress={finishSession}
            />
          ) : (
            <Button
              fill
              variant={isAnswered ? 'primary' : 'secondary'}
              label={t(isAnswered ? 'common.next' : 'tests.practice.skip')}
              trailingIcon={ChevronRight}
              onPress={() => moveBy(1)}
            />
          )}
        </>
      }
    >
      <QuestionPage questionKey={id} onSwipe={moveBy}>
        <QuestionHeading questionNumber={itemIndex + 1} questionCount={items.length}>
          {question.subject !== null && <Badge label={question.subject} />}
        </QuestionHeading>
        <QuestionPrompt question={question} isCompact />
        <OptionList
          options={question.options}
          selectedIndex={answer}
          selectedNote={t('tests.review.answer.own')}
          correctIndexes={isAnswered ? question.correctIndexes : undefined}
          onSelect={isAnswered ? undefined : selectOption}
        />
        {isAnswered && <ExplanationCard questionKey={question} />}
      </QuestionPage>
    </Screen>
  );
}
