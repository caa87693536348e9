import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../store/outbox';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field, type FieldProps } from '../form/Field';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { StoredImage } from '../media/StoredImage';
import { Text } from '../Text';
import { PhotoErrorNotice } from './PhotoErrorNotice';
import type { PhotoDraft } from './usePhotoDraft';

/** The picked photos. Each opens full screen, and several can be reordered. */
export function PhotoList({ draft }: { draft: PhotoDraft }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attachments } = draft;

  return attachments.map(({ file, url }, index) => {
    const name =
      draft.maxCount > 1
        ? t('material.attachments.page', { number: index + 1 })
        : t('material.attachments.photo');
    return (
      <Card key={file?.path ?? url} style={styles.photoRow}>
        <StoredImage
          url={url}
          localPath={file?.path}
          accessibilityLabel={name}
          style={styles.thumbnail}
        />
        <Text variant="label" fill>
          {name}
        </Text>
        <Row gap="none">
          {attachments.length > 1 && (
            <>
              <IconButton
                icon={ArrowUp}
                shape="plain"
                accessibilityLabel={t('material.attachments.moveUp', { name })}
                isDisabled={index === 0}
                onPress={() => draft.move(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                shape="plain"
                accessibilityLabel={t('material.attachments.moveDown', { name })}
                isDisabled={index === attachments.length - 1}
                onPress={() => draft.move(index, index + 1)}
              />
            </>
          )}
          <IconButton
            icon={Trash2}
            shape="plain"
            tone="error"
            accessibilityLabel={t('material.attachments.remove', { name })}
            onPress={() => draft.removeAt(index)}
          />
        </Row>
      </Card>
    );
  });
}

/** A form's only photo, large enough to check that it is legible. */
function PhotoPreview({ photo, onRemove }: { photo: Attachment; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t('material.attachments.photo');

  return (
    <Card gap="xs" style={styles.previewCard}>
      <StoredImage url={photo.url} localPath={photo.file?.path} accessibilityLabel={name} />
      <Row style={styles.previewCaption}>
        <Text variant="caption" color="textSecondary" fill>
          {t('material.attachments.checkLegible')}
        </Text>
        <IconButton
          icon={Trash2}
          shape="plain"
          tone="error"
          accessibilityLabel={t('material.attachments.remove', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

interface PhotoFieldProps extends FieldProps {
  draft: PhotoDraft;
  /** Shown above the buttons until a photo is added. */
  prompt: string;
}

export function PhotoField({ draft, prompt, ...fieldProps }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run: pickPhotos, isPending } = draft.pickAction;
  const [firstPhoto] = draft.attachments;
  const isEmpty = firstPhoto === undefined;

  return (
    <Field {...fieldProps}>
      <Column gap="sm">
        {draft.maxCount === 1 && firstPhoto ? (
          <PhotoPreview photo={firstPhoto} onRemove={() => draft.removeAt(0)} />
        ) : (
          <PhotoList draft={draft} />
        )}
        {!draft.isFull && (
          <Column style={[styles.picker, Boolean(fieldProps.error) && styles.invalid]}>
            {isEmpty && (
              <Text variant="bodySmall" color="textSecondary" align="center">
                {prompt}
              </Text>
            )}
            <Row>
              <Button
                fill
                variant={isEmpty ? 'strong' : 'secondary'}
                isCompact
                icon={Camera}
                label={t('material.attachments.camera')}
                isDisabled={isPending}
                onPress={() => pickPhotos('camera')}
              />
              <Button
                fill
                variant="secondary"
                isCompact
                icon={Images}
                label={t('material.attachments.gallery')}
                isDisabled={isPending}
                onPress={() => pickPhotos('gallery')}
              />
            </Row>
          </Column>
        )}
        <PhotoErrorNotice draft={draft} />
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  photoRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  thumbnail: { width: 64, height: 80 },
  previewCard: { padding: spacing.sm },
  previewCaption: { paddingLeft: spacing.sm },
  picker: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
}));
