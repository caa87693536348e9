import { MAX_MESSAGE_LENGTH } from '@lamplight/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Composer, Notice } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useChatRole } from './useChatRole';

interface MessageComposerProps {
  isReadOnly: boolean;
  onSend: (text: string) => void;
}

export function MessageComposer({ isReadOnly, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const role = useChatRole();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  useDiscardGuard(text !== '');

  function sendDraft(): void {
    onSend(text);
    setDraft('');
  }

  return (
    <Column gap="sm" fill>
      {isReadOnly && <Notice tone="neutral" icon={Lock} message={t(`chat.readOnly.${role}`)} />}
      {/* A draft stays visible when the thread turns read-only, so that it can be copied. */}
      {(!isReadOnly || text !== '') && (
        <Composer
          label={t('chat.composer.label')}
          value={draft}
          onChangeText={setDraft}
          error={
            isTooLong
              ? t('chat.composer.tooLong', { length: text.length, maxLength: MAX_MESSAGE_LENGTH })
              : undefined
          }
          sendLabel={t('chat.composer.send')}
          canSend={text !== '' && !isTooLong && !isReadOnly}
          onSend={sendDraft}
        />
      )}
    </Column>
  );
}
