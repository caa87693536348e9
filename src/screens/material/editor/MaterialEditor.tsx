import { filterBySubject, MATERIAL_TYPES, type Material } from '@lamplight/domain';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  FormTextField,
  PillGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components';
import type { LocalFile } from '../../../services/types';
import { NoteView } from '../viewer/NoteView';
import { useCourseTitles, useStoredMaterials } from '../useCourseMaterials';
import { FileField } from './FileField';
import { SuggestionField } from './SuggestionField';
import { useMaterialForm, type MaterialFormValues } from './useMaterialForm';

const FILE_EXTENSION = /\.\w+$/;

interface MaterialEditorProps {
  defaultValues: MaterialFormValues;
  editedMaterial?: Material;
}

export function MaterialEditor({ defaultValues, editedMaterial }: MaterialEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, fileDraft, isFileMissing, submit } = useMaterialForm(defaultValues, editedMaterial);
  const materials = useStoredMaterials(defaultValues.courseId) ?? [];
  const courseTitle = useCourseTitles().get(defaultValues.courseId);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [type, subject] = form.watch(['type', 'subject']);

  function suggestTitle(file: LocalFile): void {
    if (form.getValues('title') === '') {
      const title = file.name.replace(FILE_EXTENSION, '').replace(/_/g, ' ');
      form.setValue('title', title, { shouldValidate: true });
    }
  }

  return (
    <Screen
      hasGradient={!isPreviewing}
      header={
        <ScreenHeader
          title={t(editedMaterial ? 'material.editor.title' : 'material.add')}
          subtitle={courseTitle}
        />
      }
      offlineMessage={t('material.unsent.offlineBanner')}
      footer={
        <>
          {type === 'note' && (
            <Button
              variant="secondary"
              icon={isPreviewing ? Pencil : Eye}
              label={t(isPreviewing ? 'common.edit' : 'material.editor.preview')}
              onPress={() => setIsPreviewing(!isPreviewing)}
            />
          )}
          <Button
            fill
            label={t(editedMaterial ? 'common.save' : 'material.editor.publish')}
            onPress={() => {
              setIsPreviewing(false);
              submit();
            }}
          />
        </>
      }
    >
      {isPreviewing ? (
        <NoteView title={t('material.editor.preview')} text={form.getValues('text')} />
      ) : (
        <ScrollContent gap="lg">
          {!editedMaterial && (
            <PillGroup
              options={MATERIAL_TYPES.map(value => ({
                value,
                label: t(`material.types.${value}`),
              }))}
              value={type}
              onChange={newType => {
                if (newType !== type) {
                  fileDraft.reset();
                  form.setValue('type', newType);
                }
              }}
            />
          )}
          {type !== 'note' && (
            <FileField
              key={type}
              type={type}
              draft={fileDraft}
              editedMaterial={editedMaterial}
              error={
                isFileMissing && form.formState.isSubmitted ? t('errors.file_required') : undefined
              }
              onPick={suggestTitle}
            />
          )}
          <FormTextField control={form.control} name="title" label={t('material.editor.name')} />
          <SuggestionField form={form} name="subject" materials={materials} />
          <SuggestionField
            form={form}
            name="topic"
            materials={filterBySubject(materials, subject.trim())}
          />
          {type === 'note' && (
            <FormTextField
              control={form.control}
              name="text"
              label={t('material.editor.text')}
              hint={t('material.editor.textHint')}
              multiline
              style={styles.noteInput}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ noteInput: { minHeight: 200 } });
