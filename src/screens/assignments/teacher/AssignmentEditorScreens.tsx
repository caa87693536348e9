import {
  assignmentFormSchema,
  DAY_MS,
  getIndiaDayStart,
  HOUR_MS,
  isPastDue,
  type Assignment,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  Button,
  DateTimeField,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components';
import { BatchField } from '../../../components/study/BatchField';
import { LoadedScreen } from '../../../components/screen/LoadedScreen';
import { useAppScope } from '../../../hooks/useAppScope';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/types';
import { useAssignment } from '../useAssignment';

/** 9 pm, three days after the start of today. */
const DEFAULT_DUE_OFFSET_MS = 3 * DAY_MS + 21 * HOUR_MS;
const DEFAULT_MAX_MARKS = 20;

interface AssignmentEditorProps {
  batchId: string;
  assignment?: Assignment;
}

function AssignmentEditor({ batchId, assignment }: AssignmentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { services, serverClock } = useAppScope();

  const [assignmentId] = useState(() => assignment?.id ?? nanoid());

  const schema = assignmentFormSchema.extend({
    dueAt: assignmentFormSchema.shape.dueAt.refine(
      dueAt => dueAt === assignment?.dueAt || !isPastDue({ dueAt }, serverClock.getTime()),
      'due_date_past',
    ),
  });
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    batchId,
    title: assignment?.title ?? '',
    instructions: assignment?.instructions ?? '',
    dueAt: assignment?.dueAt ?? getIndiaDayStart(serverClock.getTime()) + DEFAULT_DUE_OFFSET_MS,
    maxMarks: String(assignment?.maxMarks ?? DEFAULT_MAX_MARKS),
  });

  const saveAction = useSaveAction({
    hasUnsavedChanges: formState.isDirty,
    saveValues: (values: z.output<typeof schema>) =>
      services.callFunction('saveAssignment', { ...values, assignmentId }),
    successMessage: t(assignment ? 'assignments.editor.saved' : 'assignments.editor.published'),
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(assignment ? 'assignments.editor.editTitle' : 'assignments.editor.newTitle')}
        />
      }
      footer={
        <Button
          fill
          label={t(assignment ? 'common.save' : 'material.editor.publish')}
          isLoading={saveAction.isPending}
          onPress={handleSubmit(saveAction.run)}
        />
      }
    >
      <ScrollContent gap="lg">
        {!assignment && (
          <Controller
            control={control}
            name="batchId"
            render={({ field }) => <BatchField value={field.value} onChange={field.onChange} />}
          />
        )}
        <FormTextField control={control} name="title" label={t('material.editor.name')} />
        <FormTextField
          control={control}
          name="instructions"
          label={t('assignments.instructions')}
          multiline
        />
        <Controller
          control={control}
          name="dueAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t('assignments.editor.dueAt')}
              hint={t('assignments.editor.dueHint')}
              error={fieldState.error && t('errors.due_date_past')}
              value={field.value}
              minimumValue={serverClock.getTime()}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="maxMarks"
          label={t('assignments.editor.maxMarks')}
          inputMode="numeric"
        />
      </ScrollContent>
    </Screen>
  );
}

export function NewAssignmentScreen({ route }: ScreenProps<'NewAssignment'>): ReactNode {
  return <AssignmentEditor batchId={route.params.batchId} />;
}

export function EditAssignmentScreen({ route }: ScreenProps<'EditAssignment'>): ReactNode {
  const { t } = useTranslation();
  const state = useAssignment(route.params.assignmentId);
  return (
    <LoadedScreen title={t('assignments.editor.editTitle')} state={state}>
      {assignment => <AssignmentEditor batchId={assignment.batchId} assignment={assignment} />}
    </LoadedScreen>
  );
}
