import { classTitleSchema, MAX_TITLE_LENGTH } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Screen, ScreenHeader, ScrollContent } from '../../../components';
import { useServices } from '../../../hooks/useAppScope';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/types';

export function RenameClassScreen({ route }: ScreenProps<'RenameClass'>): ReactNode {
  const { sessionId, title } = route.params;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const form = useSchemaForm(classTitleSchema, { title });
  const save = useSaveAction({
    hasUnsavedChanges: form.formState.isDirty,
    successMessage: t('classes.edit.done'),
    saveValues: (values: { title: string }) =>
      callFunction('renameSession', { sessionId, ...values }),
  });
  const submitForm = form.handleSubmit(save.run);

  return (
    <Screen
      header={<ScreenHeader title={t('classes.rename.title')} />}
      footer={
        <Button fill label={t('common.save')} isLoading={save.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="title"
          label={t('classes.schedule.topic')}
          hint={t('classes.rename.hint')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollContent>
    </Screen>
  );
}
