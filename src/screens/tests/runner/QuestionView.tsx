import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Screen, type ButtonProps } from '../../../components';
import { QuestionPage } from '../../../components/questions';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptActions } from '../../../store/attempts/attemptActions';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import { AnswerProgress, PreviousButton } from '../common/QuestionControls';
import { CurrentQuestion } from './CurrentQuestion';
import { PaletteSheet } from './PaletteSheet';
import { RunnerHeader, type RunnerProps } from './RunnerHeader';
import { SubmitSheet } from './SubmitSheet';
import { useTimeTracking } from './useTimeTracking';

export function QuestionView({ attempt, section }: RunnerProps): ReactNode {
  const { t } = useTranslation();
  const { testId, questionIndex, responses } = attempt;
  const actions = useUserInstance(createAttemptActions);
  const questions = useUserInstance(createAttemptStore).getQuestions(testId);
  const [openSheet, setOpenSheet] = useState<'palette' | 'submit' | null>(null);
  useTimeTracking(testId);

  const question = questions[questionIndex]!;
  const isFlagged = responses.flags[question.id] === true;
  const sectionQuestions = questions.slice(section.startIndex, section.endIndex);
  const answeredCount = sectionQuestions.filter(
    ({ id }) => typeof responses.answers[id] === 'number',
  ).length;
  const moveBy = (offset: number): void => actions.openQuestion(testId, questionIndex + offset);
  const closeSheet = (): void => setOpenSheet(null);

  function getForwardAction(): Pick<ButtonProps, 'label' | 'onPress' | 'trailingIcon' | 'variant'> {
    if (questionIndex < section.endIndex - 1) {
      return { label: t('common.next'), trailingIcon: ChevronRight, onPress: () => moveBy(1) };
    }
    return section.endIndex === attempt.questionCount
      ? {
          label: t('tests.runner.finish'),
          variant: 'strong',
          onPress: () => setOpenSheet('submit'),
        }
      : {
          label: t('tests.runner.check'),
          variant: 'strong',
          onPress: () => setOpenSheet('palette'),
        };
  }

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('tests.runner.offline')}
      header={
        <>
          <RunnerHeader attempt={attempt} section={section} />
          <AnswerProgress answeredCount={answeredCount} questionCount={sectionQuestions.length} />
        </>
      }
      footer={
        <>
          <PreviousButton
            isDisabled={questionIndex === section.startIndex}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            icon={Flag}
            shape="square"
            tone={isFlagged ? 'flagged' : undefined}
            accessibilityLabel={t(isFlagged ? 'tests.runner.unflag' : 'tests.runner.flag')}
            onPress={() => actions.toggleFlag(testId)}
          />
          <IconButton
            icon={LayoutGrid}
            shape="square"
            accessibilityLabel={t('tests.palette.title')}
            onPress={() => setOpenSheet('palette')}
          />
          <Button fill {...getForwardAction()} />
        </>
      }
    >
      <QuestionPage questionKey={question.id} onSwipe={moveBy}>
        <CurrentQuestion attempt={attempt} question={question} />
      </QuestionPage>
      <PaletteSheet
        attempt={attempt}
        section={section}
        sectionQuestions={sectionQuestions}
        isVisible={openSheet === 'palette'}
        onClose={closeSheet}
        onSelect={index => {
          actions.openQuestion(testId, index);
          closeSheet();
        }}
        onSubmit={() => setOpenSheet('submit')}
      />
      <SubmitSheet
        attempt={attempt}
        section={section}
        isVisible={openSheet === 'submit'}
        onClose={closeSheet}
        onConfirm={() => actions.submitAttempt(testId)}
      />
    </Screen>
  );
}
