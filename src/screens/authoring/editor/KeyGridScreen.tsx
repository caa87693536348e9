import { updateQuestion, type DraftQuestion } from '@lamplight/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyRound from 'lucide-react-native/icons/key-round';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ItemList,
  PillGroup,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
} from '../../../components';
import { getOptionLetter } from '../../../components/questions';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import type { ScreenProps } from '../../../navigation/types';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { spacing } from '../../../theme';
import { DraftFrame } from '../DraftFrame';
import { OptionLetterButton } from '../OptionLetterButton';
import { useDraftEditor, type DraftEditor } from '../useDrafts';
import { KeyListForm } from './KeyListForm';

interface KeyRowProps {
  question: DraftQuestion;
  number: number;
  editor: DraftEditor;
}

const KeyRow = memo(function KeyRow({ question, number, editor }: KeyRowProps): ReactNode {
  const { t } = useTranslation();
  const chosenOption = question.options[question.correctIndex ?? -1];
  return (
    <Card gap="none" style={styles.card}>
      <Text variant="bodySmall" numberOfLines={2} style={styles.text}>
        <Text variant="label">{number}. </Text>
        {question.text}
      </Text>
      <Row gap="none" wrap role="radiogroup">
        {question.options.map((option, correctIndex) => (
          <OptionLetterButton
            key={correctIndex}
            optionIndex={correctIndex}
            isCorrect={correctIndex === question.correctIndex}
            accessibilityLabel={`${t('tests.question.number', { questionNumber: number })}, ${getOptionLetter(correctIndex)}. ${option}`}
            onPress={() =>
              editor.editQuestions(current =>
                updateQuestion(current, question.id, { correctIndex }),
              )
            }
          />
        ))}
        <Text
          variant="caption"
          color={chosenOption === undefined ? 'textSecondary' : 'success'}
          numberOfLines={2}
          fill
          style={[styles.text, styles.chosenOption]}
        >
          {chosenOption ?? t('authoring.keys.notSet')}
        </Text>
      </Row>
    </Card>
  );
});

function KeyGrid({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const editor = useDraftEditor(draft.id);
  const { questions } = draft.content;
  const unkeyedIds = questions
    .filter(question => question.correctIndex === null)
    .map(({ id }) => id);
  // A row stays in the filtered list after a tap, so that the next row does not move under the finger.
  const [filteredIds, setFilteredIds] = useState(
    unkeyedIds.length > 0 && unkeyedIds.length < questions.length ? unkeyedIds : null,
  );
  const [isPasting, setIsPasting] = useState(false);
  const keyedCount = questions.length - unkeyedIds.length;
  const progressText = t('authoring.keys.progress', { keyedCount, total: questions.length });

  return (
    <Screen
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <>
          <ScreenHeader title={t('authoring.keys.title')} subtitle={progressText} />
          <ProgressBar
            fraction={keyedCount / questions.length}
            color="success"
            trackColor="card"
            accessibilityLabel={progressText}
          />
          <PillGroup
            options={[
              { value: 'all', label: `${t('common.all')} ${questions.length}` },
              { value: 'unkeyed', label: `${t('authoring.keys.notSet')} ${unkeyedIds.length}` },
            ]}
            value={filteredIds ? 'unkeyed' : 'all'}
            onChange={filter => setFilteredIds(filter === 'all' ? null : unkeyedIds)}
          />
        </>
      }
      footer={
        <>
          <Button
            variant="secondary"
            fill
            icon={ClipboardPaste}
            label={t('authoring.keys.paste')}
            onPress={() => setIsPasting(true)}
          />
          <Button fill label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ItemList
        state={{
          status: 'content',
          data: filteredIds ? questions.filter(({ id }) => filteredIds.includes(id)) : questions,
        }}
        empty={{
          icon: KeyRound,
          tone: 'success',
          title: t('authoring.keys.completeTitle'),
          message: t('authoring.keys.completeMessage'),
        }}
        renderItem={question => (
          <KeyRow question={question} number={questions.indexOf(question) + 1} editor={editor} />
        )}
      />
      <Sheet
        isVisible={isPasting}
        onClose={() => setIsPasting(false)}
        title={t('authoring.keys.paste')}
      >
        <KeyListForm questions={questions} editor={editor} onDone={() => setIsPasting(false)} />
      </Sheet>
    </Screen>
  );
}

export function KeyGridScreen({ route }: ScreenProps<'KeyGrid'>): ReactNode {
  return (
    <DraftFrame draftId={route.params.draftId}>{draft => <KeyGrid draft={draft} />}</DraftFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
  // Moves under the letters when five or six of them fill a narrow screen.
  chosenOption: { minWidth: 88 },
});
