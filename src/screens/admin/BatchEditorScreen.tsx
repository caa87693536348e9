import {
  callableContracts,
  hasErrorCode,
  type AppError,
  type Batch,
  type CallableRequest,
  type Course,
} from '@lamplight/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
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
  SelectField,
  Skeleton,
  StateView,
} from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubscription } from '../../hooks/useSubscription';
import { translateErrorCode } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { TeacherPicker } from './TeacherPicker';

const MAX_COURSE_OPTION_COUNT = 200;

interface BatchFormProps {
  batch?: Batch;
  /** The choices for a new batch. An existing batch keeps its course. */
  courses?: Course[];
}

function BatchForm({ batch, courses }: BatchFormProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [batchId] = useState(() => batch?.id ?? nanoid());
  const { control, handleSubmit, formState } = useSchemaForm(
    callableContracts.saveBatch.requestSchema,
    {
      batchId,
      courseId: batch?.courseId ?? courses?.[0]?.id,
      name: batch?.name ?? '',
      teacherIds: batch?.teacherIds ?? [],
    },
  );
  const { field: courseId } = useController({ control, name: 'courseId' });
  const { field: teacherIds, fieldState: teacherState } = useController({
    control,
    name: 'teacherIds',
  });

  async function sendBatch(request: CallableRequest<'saveBatch'>): Promise<void> {
    try {
      await callFunction('saveBatch', request);
    } catch (error) {
      // The picker no longer lists someone who lost the role while the form was open.
      if (hasErrorCode(error, 'not_teacher')) {
        const { userId } = (error as AppError).details;
        teacherIds.onChange(request.teacherIds.filter(id => id !== userId));
      }
      throw error;
    }
  }

  const saveBatch = useSaveAction({
    hasUnsavedChanges: formState.isDirty,
    saveValues: sendBatch,
    successMessage: t('admin.batches.saved'),
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(batch ? 'admin.batches.edit' : 'admin.batches.new')}
          subtitle={batch?.courseTitle}
        />
      }
      footer={
        <Button
          fill
          label={t('admin.batches.save')}
          isLoading={saveBatch.isPending}
          onPress={handleSubmit(saveBatch.run)}
        />
      }
    >
      <ScrollContent gap="lg">
        <FormTextField control={control} name="name" label={t('admin.batches.name')} />
        {courses && (
          <SelectField
            label={t('admin.batches.course')}
            hint={t('admin.batches.courseHint')}
            options={courses.map(({ id, title }) => ({ value: id, label: title }))}
            value={courseId.value}
            onChange={courseId.onChange}
          />
        )}
        <TeacherPicker
          teacherIds={teacherIds.value}
          error={teacherState.error?.message && translateErrorCode(t, teacherState.error.message)}
          onChange={teacherIds.onChange}
        />
      </ScrollContent>
    </Screen>
  );
}

export function BatchEditorScreen({ navigation, route }: ScreenProps<'BatchEditor'>): ReactNode {
  const batch = route.params?.batch;
  const { t } = useTranslation();
  const { batches } = useServices();
  const coursesState = useSubscription(['courseOptions'], () =>
    batch ? null : batches.subscribeToAllCourses(MAX_COURSE_OPTION_COUNT),
  );

  if (batch) {
    return <BatchForm batch={batch} />;
  }
  return (
    <StateView
      state={mapLoadState(coursesState, courses => courses.filter(course => course.active))}
      skeleton={
        <>
          <Skeleton height={76} radius={radii.control} />
          <Skeleton height={76} radius={radii.control} />
          <Skeleton height={160} radius={radii.card} />
        </>
      }
      empty={{
        icon: BookOpen,
        title: t('admin.batches.needsCourse'),
        message: t('admin.courses.empty.message'),
        action: {
          label: t('admin.courses.new'),
          icon: Plus,
          onPress: () => navigation.navigate('CourseEditor'),
        },
      }}
      wrapPlaceholder={placeholder => (
        <Screen header={<ScreenHeader title={t('admin.batches.new')} />}>
          <ScrollContent>{placeholder}</ScrollContent>
        </Screen>
      )}
    >
      {courses => <BatchForm courses={courses} />}
    </StateView>
  );
}
