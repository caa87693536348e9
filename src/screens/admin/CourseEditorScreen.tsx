import { callableContracts, type CallableRequest } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollContent,
  SwitchRow,
} from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';

export function CourseEditorScreen({ route }: ScreenProps<'CourseEditor'>): ReactNode {
  const course = route.params?.course;
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [courseId] = useState(() => course?.id ?? nanoid());
  const { control, handleSubmit, formState } = useSchemaForm(
    callableContracts.saveCourse.requestSchema,
    {
      courseId,
      title: course?.title ?? '',
      description: course?.description ?? '',
      active: course?.active ?? true,
    },
  );
  const { field: active } = useController({ control, name: 'active' });

  const saveCourse = useSaveAction({
    hasUnsavedChanges: formState.isDirty,
    saveValues: (request: CallableRequest<'saveCourse'>) => callFunction('saveCourse', request),
    successMessage: t('admin.courses.saved'),
  });

  return (
    <Screen
      header={<ScreenHeader title={t(course ? 'admin.courses.edit' : 'admin.courses.new')} />}
      footer={
        <Button
          fill
          label={t('admin.courses.save')}
          isLoading={saveCourse.isPending}
          onPress={handleSubmit(saveCourse.run)}
        />
      }
    >
      <ScrollContent gap="lg">
        <FormTextField control={control} name="title" label={t('admin.courses.titleLabel')} />
        <FormTextField
          control={control}
          name="description"
          label={t('admin.courses.description')}
          multiline
        />
        <SwitchRow
          title={t('admin.courses.active')}
          subtitle={t(course ? 'admin.courses.activeHint' : 'admin.courses.announcedHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </ScrollContent>
    </Screen>
  );
}
