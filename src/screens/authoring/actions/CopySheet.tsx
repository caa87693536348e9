import type { Test } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  RowGroup,
  Sheet,
  StateView,
  Text,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useBatches } from '../../../hooks/useBatches';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useProfile } from '../../../hooks/useUserScope';

interface CopyFormProps {
  test: Test;
  onCopied: (draftId: string) => void;
}

function CopyForm({ test, onCopied }: CopyFormProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { batchIds } = useProfile();
  const batchesState = useBatches(batchIds);
  const [batchId, setBatchId] = useState(batchIds.find(id => id !== test.batchId) ?? test.batchId);

  const copy = useAction(
    async () => onCopied((await callFunction('copyTest', { testId: test.id, batchId })).draft.id),
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('authoring.actions.copyNote')}
      </Text>
      <RowGroup>
        <StateView state={batchesState} isCompact>
          {batches =>
            batches.map(batch => (
              <ChoiceRow
                key={batch.id}
                title={batch.name}
                subtitle={
                  batch.id === test.batchId ? t('authoring.actions.sameBatch') : batch.courseTitle
                }
                isSelected={batch.id === batchId}
                onPress={() => setBatchId(batch.id)}
              />
            ))
          }
        </StateView>
      </RowGroup>
      <ErrorNotice error={copy.error} />
      <Button
        label={t('authoring.actions.copyConfirm')}
        isLoading={copy.isPending}
        onPress={copy.run}
      />
    </>
  );
}

interface CopySheetProps {
  test: Test;
  isVisible: boolean;
  onClose: () => void;
}

export function CopySheet({ test, isVisible, onClose }: CopySheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();

  function openCopy(draftId: string): void {
    onClose();
    navigate('TestEditor', { draftId, tab: 'settings' });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('authoring.actions.copy')}>
      <CopyForm test={test} onCopied={openCopy} />
    </Sheet>
  );
}
