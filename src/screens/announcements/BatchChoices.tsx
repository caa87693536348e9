import type { Batch } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, RowGroup } from '../../components';

interface BatchChoicesProps {
  batches: Batch[];
  selectedIds: string[];
  error?: string;
  onChange: (batchIds: string[]) => void;
}

export function BatchChoices({
  batches,
  selectedIds,
  error,
  onChange,
}: BatchChoicesProps): ReactNode {
  const { t } = useTranslation();
  const areAllSelected = batches.every(batch => selectedIds.includes(batch.id));

  return (
    <Field
      label={t('announcements.form.batches')}
      hint={t('announcements.form.batchesHint')}
      error={error}
    >
      <RowGroup>
        {batches.length > 1 && (
          <ChoiceRow
            role="checkbox"
            title={t('announcements.form.allBatches')}
            isSelected={areAllSelected}
            onPress={() => onChange(areAllSelected ? [] : batches.map(batch => batch.id))}
          />
        )}
        {batches.map(({ id, name, studentCount }) => {
          const isSelected = selectedIds.includes(id);
          const otherIds = selectedIds.filter(batchId => batchId !== id);
          return (
            <ChoiceRow
              key={id}
              role="checkbox"
              title={name}
              subtitle={t('announcements.form.studentCount', { count: studentCount })}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}
