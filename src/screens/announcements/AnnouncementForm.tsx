import {
  ANNOUNCEMENT_CATEGORIES,
  announcementSchema,
  type Announcement,
  type Batch,
  type CallableRequest,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  FormTextField,
  Notice,
  PillGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { translateErrorCode } from '../../i18n/translateError';
import { showToast } from '../../store/toastStore';
import { BatchChoices } from './BatchChoices';

interface AnnouncementFormProps {
  announcement?: Announcement;
  /** The choices for a new announcement. An existing one keeps its batches. */
  batches?: Batch[];
}

export function AnnouncementForm({ announcement, batches }: AnnouncementFormProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [announcementId] = useState(() => announcement?.id ?? nanoid());
  const { control, handleSubmit, formState } = useSchemaForm(announcementSchema, {
    announcementId,
    batchIds: announcement?.batchIds ?? (batches?.length === 1 ? batches.map(({ id }) => id) : []),
    category: announcement?.category ?? 'general',
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: batchIds, fieldState: batchState } = useController({ control, name: 'batchIds' });
  const batchError = batchState.error?.message && translateErrorCode(t, batchState.error.message);

  const saveAction = useSaveAction({
    hasUnsavedChanges: formState.isDirty,
    saveValues: (request: CallableRequest<'saveAnnouncement'>) =>
      callFunction('saveAnnouncement', request),
    successMessage: t(announcement ? 'announcements.form.saved' : 'announcements.form.posted'),
  });
  // The batch list can be below the visible part of the form.
  const submitForm = handleSubmit(saveAction.run, errors => {
    if (errors.batchIds && !errors.title && !errors.body) {
      showToast(t('errors.announcement_needs_batch'), 'error');
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t(announcement ? 'announcements.edit' : 'announcements.new')} />}
      footer={
        <Button
          fill
          label={t(announcement ? 'common.save' : 'announcements.form.post')}
          isLoading={saveAction.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap="lg">
        <Field label={t('announcements.form.category')}>
          <PillGroup
            layout="wrap"
            options={ANNOUNCEMENT_CATEGORIES.map(value => ({
              value,
              label: t(`announcements.categories.${value}`),
            }))}
            value={category.value}
            onChange={category.onChange}
          />
        </Field>
        <FormTextField control={control} name="title" label={t('announcements.form.title')} />
        <FormTextField
          control={control}
          name="body"
          label={t('announcements.form.body')}
          multiline
        />
        {batches ? (
          <BatchChoices
            batches={batches}
            selectedIds={batchIds.value}
            error={batchError}
            onChange={batchIds.onChange}
          />
        ) : (
          <Notice message={t('announcements.form.editHint')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
