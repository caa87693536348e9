import { MAX_DOUBT_TEXT_LENGTH, type Doubt } from '@lamplight/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Column, Composer, IconButton } from '../../../components';
import { PhotoErrorNotice } from '../../../components/attachments/PhotoErrorNotice';
import { PhotoList } from '../../../components/attachments/PhotoField';
import { useAttachmentDraft } from '../../../components/attachments/useAttachmentDraft';
import { usePhotoDraft } from '../../../components/attachments/usePhotoDraft';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useOutbox } from '../../../hooks/useOutbox';
import { doubtReplySender } from '../../../store/outbox/studySenders';

export function ReplyComposer({ doubt }: { doubt: Doubt }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const photoDraft = usePhotoDraft(useAttachmentDraft(), 1);
  const [text, setText] = useState('');
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const hasContent = text.trim() !== '' || photoDraft.isFull;
  const isTooLong = text.trim().length > MAX_DOUBT_TEXT_LENGTH;
  useDiscardGuard(hasContent);

  function sendReply(): void {
    const { id: doubtId, batchId, studentId } = doubt;
    outbox.enqueue(doubtReplySender, {
      queueId: doubtId,
      attachments: photoDraft.release(),
      payload: { doubtId, batchId, studentId, text: text.trim() },
    });
    photoDraft.reset();
    setText('');
  }

  return (
    <Column gap="sm" fill>
      <PhotoErrorNotice draft={photoDraft} />
      <PhotoList draft={photoDraft} />
      <Composer
        label={t('doubts.thread.reply')}
        value={text}
        onChangeText={setText}
        error={isTooLong ? t('errors.too_long') : undefined}
        trailing={
          <IconButton
            icon={Camera}
            shape="plain"
            accessibilityLabel={t('doubts.thread.addPhoto')}
            isDisabled={photoDraft.isFull}
            onPress={() => setIsChoosingSource(true)}
          />
        }
        sendLabel={t('doubts.thread.send')}
        canSend={hasContent && !isTooLong}
        onSend={sendReply}
      />
      <ActionSheet
        isVisible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title={t('doubts.thread.addPhoto')}
        actions={(['camera', 'gallery'] as const).map(source => ({
          title: t(`material.attachments.${source}`),
          icon: source === 'camera' ? Camera : Images,
          onPress: () => photoDraft.pickAction.run(source),
        }))}
      />
    </Column>
  );
}
