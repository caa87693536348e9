import { MINUTE_MS } from '@lamplight/domain';
import Send from 'lucide-react-native/icons/send';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '../../../components';
import type { Action } from '../../../hooks/useAction';
import { useServerTime } from '../../../hooks/useServerTime';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { listProblemGroups, ProblemList, type ProblemGroup } from './ProblemList';
import { PublishSummary } from './PublishSummary';

interface PublishSheetProps {
  draft: LocalDraft;
  publish: Action<LocalDraft>;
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
  const groups = useMemo(() => listProblemGroups(draft, currentTime), [draft, currentTime]);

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
        <Button
          fill
          icon={Send}
          label={t('authoring.publish.confirm')}
          isLoading={publish.isPending}
          onPress={() => publish.run(draft)}
        />
      }
    >
      <ErrorNotice error={publish.error} />
      <PublishSummary content={draft.content} />
    </Sheet>
  );
}
