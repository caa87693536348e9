import { MAX_MATERIAL_BYTES, MEGABYTE, type Material } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, ListRow } from '../../../components';
import {
  useAttachmentDirectory,
  type AttachmentDraft,
} from '../../../components/attachments/useAttachmentDraft';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { translateError } from '../../../i18n/translateError';
import type { LocalFile } from '../../../services/types';
import { formatFileSize, MATERIAL_TYPE_STYLES } from '../materialDisplay';

interface FileFieldProps {
  type: 'pdf' | 'video';
  draft: AttachmentDraft;
  /** The material whose file a new pick replaces. */
  editedMaterial?: Material;
  error?: string;
  onPick: (file: LocalFile) => void;
}

export function FileField({
  type,
  draft,
  editedMaterial,
  error,
  onPick,
}: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const outputDirectory = useAttachmentDirectory();
  const maxBytes = MAX_MATERIAL_BYTES[type];

  const pickAction = useAction(
    async () => {
      const pickedFile = await documentPicker.pickFile({ type, maxBytes, outputDirectory });
      if (pickedFile) {
        draft.reset();
        draft.addFiles([pickedFile]);
        onPick(pickedFile);
      }
    },
    { errorDisplay: 'inline', worksOffline: true },
  );

  const file =
    draft.attachments[0]?.file ??
    (editedMaterial && {
      name: t('material.editor.currentFile'),
      sizeBytes: editedMaterial.sizeBytes,
    });

  return (
    <Field
      label={t('material.editor.file')}
      isLabelHidden
      error={pickAction.error ? translateError(t, pickAction.error) : error}
    >
      <ListRow
        {...MATERIAL_TYPE_STYLES[type]}
        title={file?.name ?? t('material.editor.noFile')}
        subtitle={
          file
            ? formatFileSize(file.sizeBytes)
            : t('material.editor.sizeLimit', { maxMegabytes: maxBytes / MEGABYTE })
        }
        action={
          <Button
            variant={file ? 'secondary' : 'strong'}
            isCompact
            label={t(file ? 'material.editor.replace' : 'material.editor.choose')}
            isLoading={pickAction.isPending}
            onPress={pickAction.run}
          />
        }
      />
    </Field>
  );
}
