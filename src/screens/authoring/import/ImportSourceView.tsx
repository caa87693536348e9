import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  TextField,
} from '../../../components';
import { typography } from '../../../theme';
import { useProblemText } from '../useProblemText';
import type { QuestionImport } from './useQuestionImport';

export function ImportSourceView({
  text,
  setText,
  paperError,
  pickFile,
  checkText,
}: QuestionImport): ReactNode {
  const { t } = useTranslation();
  const getProblemText = useProblemText();

  return (
    <Screen
      offlineMessage={t('authoring.save.offlineBanner')}
      header={<ScreenHeader title={t('authoring.import.title')} />}
      footer={
        <Button
          fill
          label={t('authoring.import.check')}
          isDisabled={text.trim() === ''}
          onPress={checkText}
        />
      }
    >
      <ScrollContent>
        <ListRow
          icon={FileUp}
          tone="info"
          title={t('authoring.import.chooseFile')}
          subtitle={t('authoring.import.fileHint')}
          onPress={pickFile.run}
        />
        <ErrorNotice error={pickFile.error} />
        {paperError && (
          <Notice
            tone="error"
            title={
              paperError.lineNumber > 1
                ? t('authoring.import.line', { number: paperError.lineNumber })
                : undefined
            }
            message={getProblemText(paperError.errorCode)}
          />
        )}
        <TextField
          label={t('authoring.import.paste')}
          placeholder={t('authoring.import.example')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Card variant="tinted" gap="xs">
          <Text variant="label">{t('authoring.import.helpTitle')}</Text>
          <Text variant="bodySmall">{t('authoring.import.help')}</Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 260, fontSize: typography.bodySmall.fontSize },
});
