import { clearUnknownBatch, MINUTE_MS } from '@lamplight/domain';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorNotice, Sheet, Text } from '../../../components';
import { useServerTime } from '../../../hooks/useServerTime';
import { useProfile } from '../../../hooks/useUserScope';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { OtherBatchFields } from './OtherBatchFields';
import { listProblemGroups, ProblemList, type ProblemGroup } from './ProblemList';
import { PublishSummary } from './PublishSummary';
import type { DraftCommands } from './useDraftCommands';

interface PublishSheetProps {
  draft: LocalDraft;
  publish: DraftCommands['publish'];
  onClose: () => void;
  onSelectProblem: (group: ProblemGroup) => void;
}

/** Lists every problem, or asks to confirm a draft that has none. Mount it only while it is open. */
export function PublishSheet({
  draft,
  publish,
  onClose,
  onSelectProblem,
}: PublishSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useServerTime(MINUTE_MS);
  const { batchIds } = useProfile();
  const [otherBatchIds, setOtherBatchIds] = useState<string[]>([]);
  const { id: draftId, content } = draft;
  const groups = useMemo(
    () =>
      listProblemGroups(
        { ...draft, content: clearUnknownBatch(draft.content, batchIds) },
        currentTime,
      ),
    [draft, batchIds, currentTime],
  );

  if (groups.length > 0) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title={t('authoring.publish.problemsTitle', { count: groups.length })}
      >
        <ProblemList groups={groups} onSelect={onSelectProblem} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('authoring.publish.title')}
      footer={
        <Column fill gap="sm">
          <ErrorNotice error={publish.error} />
          <Button
            icon={Send}
            label={t('authoring.publish.confirm')}
            isLoading={publish.isPending}
            onPress={() => publish.run({ draftId, content, otherBatchIds })}
          />
        </Column>
      }
    >
      <PublishSummary content={content} currentTime={currentTime} />
      <OtherBatchFields
        batchId={content.batchId}
        selectedIds={otherBatchIds}
        onChange={setOtherBatchIds}
      />
      <Text variant="caption" color="textSecondary">
        {t('authoring.publish.note')}
      </Text>
    </Sheet>
  );
}
