import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PillGroup, ScreenHeader } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useBatches } from '../../hooks/useBatches';
import { useMainNavigation } from '../../hooks/useMainNavigation';

interface PerformanceHeaderProps {
  title: string;
  /** The student whose row the leaderboard highlights. */
  studentId?: string;
  batchIds: string[];
  batchId: string | undefined;
  onBatchChange: (batchId: string) => void;
}

/** The title, the link to the leaderboard, and a switcher when there are several batches. */
export function PerformanceHeader({
  title,
  studentId,
  batchIds,
  batchId,
  onBatchChange,
}: PerformanceHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const loadedBatches = getLoadedData(useBatches(batchIds)) ?? [];
  // The order of batchIds puts the default batch first, where it is in view.
  const batches = batchIds.flatMap(id => loadedBatches.find(batch => batch.id === id) ?? []);

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={batches.length === 1 ? batches[0]?.name : undefined}
        actions={
          batchId !== undefined && (
            <IconButton
              icon={Trophy}
              accessibilityLabel={t('performance.leaderboard.title')}
              onPress={() => navigate('Leaderboard', { batchId, studentId })}
            />
          )
        }
      />
      {batches.length > 1 && (
        <PillGroup
          options={batches.map(({ id, name }) => ({ value: id, label: name }))}
          value={batchId ?? null}
          onChange={onBatchChange}
        />
      )}
    </>
  );
}
