import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  Column,
  Field,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  SwitchRow,
} from '../../components';
import { OptionRow, QuestionHeading, QuestionPrompt } from '../../components/questions';
import { translateErrorCode } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';
import { DoubtfulKeyNotice } from './DoubtfulKeyCard';
import { RegradePreviewSheet } from './RegradePreviewSheet';
import { useQuestionReport, type QuestionInTest } from './useQuestionReport';
import { useRegradeForm } from './useRegradeForm';

function RegradeFrame(props: {
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      hasGradient={false}
      header={<ScreenHeader title={t('reports.regrade.title')} subtitle={props.subtitle} />}
      footer={props.footer}
    >
      <ScrollContent>{props.children}</ScrollContent>
    </Screen>
  );
}

function RegradeEditor({
  test,
  question,
  onSaved,
}: QuestionInTest & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useRegradeForm(test.id, question, onSaved);
  const { proposal, saveKey, optionErrorCode } = form;
  const isExplanationOnly = form.hasChanges && !form.affectsScores;

  return (
    <RegradeFrame
      subtitle={test.title}
      footer={
        <Button
          fill
          label={t(
            isExplanationOnly ? 'reports.regrade.saveExplanation' : 'reports.regrade.preview',
          )}
          isDisabled={!form.hasChanges}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <QuestionHeading questionNumber={question.number} />
      <QuestionPrompt question={question} isCompact />
      <DoubtfulKeyNotice question={question} />
      <Field
        label={t(form.isBonus ? 'reports.regrade.bonusOptions' : 'reports.regrade.options')}
        error={optionErrorCode && translateErrorCode(t, optionErrorCode)}
      >
        <Column gap="sm">
          {question.options.map((text, index) => (
            <OptionRow
              key={index}
              role="checkbox"
              optionIndex={index}
              text={text}
              state={!form.isBonus && form.correctIndexes.includes(index) ? 'correct' : 'default'}
              note={
                question.correctIndexes.includes(index)
                  ? t('reports.regrade.currentKey')
                  : undefined
              }
              sharePercentage={question.figures?.optionPercentages[index]}
              onPress={form.isBonus ? undefined : () => form.toggleOption(index)}
            />
          ))}
        </Column>
      </Field>
      <SwitchRow
        icon={Gift}
        tone="info"
        title={t('reports.regrade.bonus')}
        subtitle={t('reports.regrade.bonusHint')}
        value={form.isBonus}
        onChange={form.setBonus}
      />
      <FormTextField
        control={form.control}
        name="explanation"
        label={t('reports.regrade.explanation')}
        hint={t('reports.regrade.explanationHint')}
        multiline
      />
      {proposal && (
        <RegradePreviewSheet
          test={test}
          proposal={proposal}
          isVisible={form.isPreviewVisible}
          isSaving={saveKey.isPending}
          onConfirm={() => saveKey.run(proposal.key)}
          onClose={form.closePreview}
        />
      )}
    </RegradeFrame>
  );
}

export function RegradeScreen({ route, navigation }: ScreenProps<'Regrade'>): ReactNode {
  const state = useQuestionReport(route.params.testId, route.params.questionId);
  return (
    <StateView
      state={state}
      skeleton={<CardSkeleton count={3} />}
      wrapPlaceholder={placeholder => <RegradeFrame>{placeholder}</RegradeFrame>}
    >
      {data => <RegradeEditor {...data} onSaved={navigation.goBack} />}
    </StateView>
  );
}
