import type { Batch } from '@lamplight/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Sheet, StateView } from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { usePagedSubscription } from '../../hooks/useSubscription';

interface BatchPickerButtonProps {
  label: string;
  /** Batches that the sheet leaves out. */
  currentBatchIds: string[];
  isLoading: boolean;
  onSelect: (batch: Batch) => void;
}

export function BatchPickerButton({
  label,
  currentBatchIds,
  isLoading,
  onSelect,
}: BatchPickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { batches } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { state, hasMore, loadMore } = usePagedSubscription(
    ['batchOptions'],
    batches.subscribeToAllBatches,
  );

  return (
    <>
      <Button
        variant={currentBatchIds.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label={label}
        isLoading={isLoading}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
        <RowGroup>
          <StateView
            isCompact
            state={mapLoadState(state, options =>
              options.filter(({ id }) => !currentBatchIds.includes(id)),
            )}
            empty={{
              icon: GraduationCap,
              title: t('admin.enrolment.noOtherBatch'),
              message: t('admin.enrolment.createBatchHint'),
            }}
          >
            {options =>
              options.map(batch => (
                <ListRow
                  key={batch.id}
                  icon={GraduationCap}
                  title={batch.name}
                  subtitle={`${batch.courseTitle} · ${t('admin.batches.studentCount', { count: batch.studentCount })}`}
                  onPress={() => {
                    setIsSheetOpen(false);
                    onSelect(batch);
                  }}
                />
              ))
            }
          </StateView>
        </RowGroup>
        {hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
      </Sheet>
    </>
  );
}
