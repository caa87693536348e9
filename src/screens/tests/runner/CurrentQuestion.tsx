import type { Question } from '@lamplight/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row } from '../../../components';
import {
  MarksBadges,
  OptionList,
  QuestionHeading,
  QuestionPrompt,
} from '../../../components/questions';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptActions } from '../../../store/attempts/attemptActions';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import { countUnsyncedAnswers, type LocalAttempt } from '../../../store/attempts/localAttempt';
import { sizes, spacing } from '../../../theme';
import { SaveStatus } from './SaveStatus';

interface CurrentQuestionProps {
  attempt: LocalAttempt;
  question: Question;
}

export function CurrentQuestion({ attempt, question }: CurrentQuestionProps): ReactNode {
  const { t } = useTranslation();
  const actions = useUserInstance(createAttemptActions);
  const store = useUserInstance(createAttemptStore);
  const { testId, responses, downloadedImageIds } = attempt;
  const answer = responses.answers[question.id] ?? null;

  return (
    <>
      <QuestionHeading
        questionNumber={attempt.questionIndex + 1}
        questionCount={attempt.questionCount}
      >
        {responses.flags[question.id] && <Icon icon={Flag} size={16} color="flagged" />}
        <MarksBadges marks={question.marks} negativeMark={attempt.negativeMark} />
      </QuestionHeading>
      <QuestionPrompt
        question={question}
        localImagePath={
          downloadedImageIds.includes(question.id)
            ? store.getImagePath(testId, question.id)
            : undefined
        }
      />
      <OptionList
        options={question.options}
        selectedIndex={answer}
        onSelect={optionIndex => actions.selectOption(testId, optionIndex)}
      />
      <Row justify="space-between" style={styles.statusRow}>
        <SaveStatus unsyncedCount={countUnsyncedAnswers(attempt)} />
        {answer !== null && (
          <Button
            variant="text"
            label={t('tests.runner.clear')}
            onPress={() => actions.selectOption(testId, null)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { minHeight: sizes.touchTarget, marginTop: -spacing.sm },
});
