import { hasErrorCode, updateQuestion, type DraftQuestion } from '@lamplight/domain';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconLabel, Notice, Row, StoredImage } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useUserInstance, useUserScope } from '../../../hooks/useUserScope';
import { translateError, translateErrorCode } from '../../../i18n/translateError';
import type { ImageSource } from '../../../services/types';
import { createDraftStore, type LocalDraft } from '../../../store/drafts/draftStore';
import { createDraftSync } from '../../../store/drafts/draftSync';
import { useDraftEditor } from '../useDrafts';

interface QuestionImageFieldProps {
  draft: LocalDraft;
  question: DraftQuestion;
}

export function QuestionImageField({ draft, question }: QuestionImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const { services, fileDirectory } = useUserScope();
  const { setPendingImage } = useUserInstance(createDraftStore);
  const { retryFailures } = useUserInstance(createDraftSync);
  const { editQuestions } = useDraftEditor(draft.id);
  const pendingImage = draft.pendingImages[question.id];

  const pickImage = useAction(
    async (source: ImageSource) => {
      const outputDirectory = `${fileDirectory}/questions`;
      const [file] = await services.imagePicker.pickImages({
        source,
        maxCount: 1,
        outputDirectory,
      });
      if (file) {
        setPendingImage(draft.id, question.id, { file, errorCode: null });
      }
    },
    { errorDisplay: 'inline', worksOffline: true },
  );

  function removeImage(): void {
    setPendingImage(draft.id, question.id, null);
    editQuestions(questions => updateQuestion(questions, question.id, { imageUrl: null }));
  }

  if (question.imageUrl === null && !pendingImage) {
    const isDenied = hasErrorCode(pickImage.error, 'camera_denied', 'photos_denied');
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: services.deviceSettings.openAppSettings,
    };
    return (
      <>
        <Row>
          <Button
            variant="secondary"
            isCompact
            fill
            icon={ImagePlus}
            label={t('authoring.image.add')}
            onPress={() => pickImage.run('gallery')}
          />
          <Button
            variant="secondary"
            isCompact
            fill
            icon={Camera}
            label={t('authoring.image.take')}
            onPress={() => pickImage.run('camera')}
          />
        </Row>
        {pickImage.error && (
          <Notice
            tone="error"
            message={translateError(t, pickImage.error)}
            action={isDenied ? settingsAction : undefined}
          />
        )}
      </>
    );
  }

  const errorCode = pendingImage?.errorCode;
  return (
    <Column gap="xs">
      <StoredImage
        url={question.imageUrl}
        localPath={pendingImage?.file.path}
        accessibilityLabel={t('tests.question.image')}
      />
      <Row justify={pendingImage && !errorCode ? 'space-between' : 'flex-end'}>
        {pendingImage && !errorCode && (
          <IconLabel icon={CloudUpload} label={t('authoring.image.uploading')} />
        )}
        <Button variant="text" label={t('authoring.image.remove')} onPress={removeImage} />
      </Row>
      {errorCode && (
        <Notice
          tone="error"
          message={translateErrorCode(
            t,
            errorCode === 'not_configured' ? 'not_configured_media' : errorCode,
          )}
          action={{ label: t('common.retry'), onPress: retryFailures }}
        />
      )}
    </Column>
  );
}
