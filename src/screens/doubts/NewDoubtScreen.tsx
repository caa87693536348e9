import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollContent,
  SelectField,
} from '../../components';
import { PhotoField } from '../../components/attachments/PhotoField';
import { BatchField } from '../../components/study/BatchField';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { listSubjectOptions } from './doubtText';
import { TestQuestion } from './TestQuestion';
import { useNewDoubtForm } from './useNewDoubtForm';

export function NewDoubtScreen({ route }: ScreenProps<'NewDoubt'>): ReactNode {
  const question = route.params?.question;
  const { t } = useTranslation();
  const { batchIds } = useProfile();
  const { form, photoDraft, isPhotoMissing, submit } = useNewDoubtForm(question);
  const header = <ScreenHeader title={t('doubts.ask')} />;

  if (batchIds.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon={Users}
            title={t('doubts.new.noBatchTitle')}
            message={t('doubts.new.noBatchMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage={t('material.unsent.offlineBanner')}
      footer={<Button fill icon={Send} label={t('doubts.new.submit')} onPress={submit} />}
    >
      <ScrollContent gap="lg">
        {question ? (
          <Card>
            <TestQuestion question={question} />
          </Card>
        ) : (
          <PhotoField
            draft={photoDraft}
            label={t('doubts.photo')}
            prompt={t('doubts.new.photoPrompt')}
            error={
              isPhotoMissing && form.formState.isSubmitted ? t('errors.photo_required') : undefined
            }
          />
        )}
        <Controller
          control={form.control}
          name="subject"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('doubts.subject')}
              options={listSubjectOptions(t)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && t('errors.subject_required')}
            />
          )}
        />
        <Controller
          control={form.control}
          name="batchId"
          render={({ field }) => <BatchField value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={form.control}
          name="text"
          label={t('doubts.new.text')}
          placeholder={t('doubts.new.textPlaceholder')}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
