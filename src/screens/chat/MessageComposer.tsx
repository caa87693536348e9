import { MAX_MESSAGE_LENGTH } from '@lamplight/domain';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Notice, Row, TextField } from '../../components';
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
        <Row align="flex-end">
          <Column fill>
            <TextField
              label={t('chat.composer.label')}
              isLabelHidden
              placeholder={t('chat.composer.label')}
              value={draft}
              onChangeText={setDraft}
              error={
                isTooLong
                  ? t('chat.composer.tooLong', {
                      length: text.length,
                      maxLength: MAX_MESSAGE_LENGTH,
                    })
                  : undefined
              }
              multiline
              style={styles.input}
            />
          </Column>
          <IconButton
            icon={Send}
            shape="square"
            tone="primary"
            accessibilityLabel={t('chat.composer.send')}
            isDisabled={text === '' || isTooLong || isReadOnly}
            onPress={sendDraft}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 120 } });
