import FileInput from 'lucide-react-native/icons/file-input';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column, IconButton, ListRow, Row } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useUserInstance } from '../../../hooks/useUserScope';
import { confirmAction } from '../../../store/dialogStore';
import { createImportStore } from '../../../store/drafts/importStore';

/** Renders nothing unless the draft has an import that was left unfinished. */
export function PendingImportNotice({ draftId }: { draftId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { store, removeImport } = useUserInstance(createImportStore);
  const hasImport = useStore(store, imports => draftId in imports);

  async function discardImport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('authoring.import.discardTitle'),
      message: t('authoring.import.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeImport(draftId);
    }
  }

  return (
    hasImport && (
      <Row>
        <Column fill>
          <ListRow
            icon={FileInput}
            tone="info"
            title={t('authoring.import.resume')}
            onPress={() => navigate('QuestionImport', { draftId })}
          />
        </Column>
        <IconButton
          icon={X}
          accessibilityLabel={t('authoring.import.discard')}
          onPress={discardImport}
        />
      </Row>
    )
  );
}
