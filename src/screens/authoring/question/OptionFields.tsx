import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  removeOption,
  type DraftQuestion,
} from '@lamplight/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button, Column, Field, IconButton, Row, Text, TextField } from '../../../components';
import { getOptionLetter } from '../../../components/questions';
import { OptionLetterButton } from '../OptionLetterButton';

interface OptionFieldsProps {
  question: DraftQuestion;
  error: string | undefined;
  onChange: (changes: Partial<DraftQuestion>) => void;
}

export function OptionFields({ question, error, onChange }: OptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const { options, correctIndex } = question;

  function setOption(optionIndex: number, text: string): void {
    onChange({ options: options.map((option, index) => (index === optionIndex ? text : option)) });
  }

  return (
    <Field label={t('authoring.question.options')} error={error}>
      <Text variant="caption" color="textSecondary">
        {t('authoring.question.keyHint')}
      </Text>
      <Column gap="sm">
        {options.map((option, index) => {
          const letter = getOptionLetter(index);
          return (
            <Row key={index} gap="xs">
              <OptionLetterButton
                optionIndex={index}
                isCorrect={index === correctIndex}
                accessibilityLabel={t('authoring.question.markCorrect', { letter })}
                onPress={() => onChange({ correctIndex: index })}
              />
              <Column fill>
                <TextField
                  ref={input => {
                    inputRefs.current[index] = input;
                  }}
                  label={t('authoring.question.option', { letter })}
                  isLabelHidden
                  placeholder={t('authoring.question.option', { letter })}
                  value={option}
                  onChangeText={text => setOption(index, text)}
                  multiline
                  submitBehavior="submit"
                  returnKeyType="next"
                  onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
                  style={styles.input}
                  trailing={
                    options.length > MIN_OPTION_COUNT && (
                      <IconButton
                        icon={X}
                        shape="plain"
                        tone="neutral"
                        accessibilityLabel={t('authoring.question.removeOption', { letter })}
                        onPress={() => onChange(removeOption(question, index))}
                      />
                    )
                  }
                />
              </Column>
            </Row>
          );
        })}
      </Column>
      {options.length < MAX_OPTION_COUNT && (
        <Button
          variant="text"
          icon={Plus}
          label={t('authoring.question.addOption')}
          onPress={() => onChange({ options: [...options, ''] })}
          style={styles.addButton}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // Starts at one line, and grows with a long option.
  input: { minHeight: 0 },
  addButton: { alignSelf: 'flex-start' },
});
