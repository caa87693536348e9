import { MAX_OTHER_BATCH_COUNT } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, RowGroup } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useBatches } from '../../../hooks/useBatches';
import { useProfile } from '../../../hooks/useUserScope';
import { showToast } from '../../../store/toastStore';

interface OtherBatchFieldsProps {
  /** The draft's own batch. */
  batchId: string | null;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Renders nothing for a teacher of one batch. */
export function OtherBatchFields({
  batchId,
  selectedIds,
  onChange,
}: OtherBatchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const batches = getLoadedData(useBatches(useProfile().batchIds)) ?? [];
  const otherBatches = batches.filter(batch => batch.id !== batchId);

  function toggleBatch(id: string): void {
    if (selectedIds.includes(id)) {
      onChange(selectedIds.filter(selectedId => selectedId !== id));
    } else if (selectedIds.length < MAX_OTHER_BATCH_COUNT) {
      onChange([...selectedIds, id]);
    } else {
      showToast(t('authoring.publish.batchLimit', { limit: MAX_OTHER_BATCH_COUNT }), 'error');
    }
  }

  return (
    otherBatches.length > 0 && (
      <Field
        label={t('authoring.publish.otherBatches')}
        hint={t('authoring.publish.otherBatchesHint')}
      >
        <RowGroup>
          {otherBatches.map(batch => (
            <ChoiceRow
              key={batch.id}
              role="checkbox"
              title={batch.name}
              subtitle={batch.courseTitle}
              isSelected={selectedIds.includes(batch.id)}
              onPress={() => toggleBatch(batch.id)}
            />
          ))}
        </RowGroup>
      </Field>
    )
  );
}
