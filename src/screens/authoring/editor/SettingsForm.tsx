import {
  applyPreset,
  clearUnknownBatch,
  EXAM_PRESETS,
  findMatchingPreset,
  listSettingsProblems,
  MAX_TITLE_LENGTH,
  MINUTE_MS,
  type SettingsProblemCode,
} from '@lamplight/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  Column,
  Field,
  PillGroup,
  Row,
  RowGroup,
  ScrollContent,
  SectionHeader,
  SelectField,
  TextField,
} from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useBatches } from '../../../hooks/useBatches';
import { useServerTime } from '../../../hooks/useServerTime';
import { useProfile } from '../../../hooks/useUserScope';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { CountField, MarksField } from '../numberFields';
import { useDraftEditor } from '../useDrafts';
import { useFieldErrors } from '../useProblemText';
import { SectionFields } from './SectionFields';
import { WindowFields } from './WindowFields';

const OMISSION_CODES: SettingsProblemCode[] = ['title_missing', 'batch_missing'];
const REVIEW_POLICIES = ['after_close', 'after_submit'] as const;

interface SettingsFormProps {
  draft: LocalDraft;
  /** Empty fields are errors only once the teacher has tried to publish. */
  showsOmissions: boolean;
  onDelete: () => void;
}

export function SettingsForm({ draft, showsOmissions, onDelete }: SettingsFormProps): ReactNode {
  const { t } = useTranslation();
  const editor = useDraftEditor(draft.id);
  const currentTime = useServerTime(MINUTE_MS);
  const { batchIds } = useProfile();
  const batchesState = useBatches(batchIds);
  const batches = getLoadedData(batchesState);
  const content = clearUnknownBatch(draft.content, batchIds);
  const hasSections = content.sections.length > 0;
  const matchingPreset = findMatchingPreset(content);
  const getError = useFieldErrors(
    listSettingsProblems(content, currentTime).filter(
      code => showsOmissions || !OMISSION_CODES.includes(code),
    ),
  );

  function getBatchHint(): string | undefined {
    if (batchesState.status === 'offline') {
      return t(`authoring.settings.${content.batchId ? 'batchKeptOffline' : 'batchLaterOffline'}`);
    }
    return batches?.length === 0 ? t('home.unassigned.message') : undefined;
  }

  function selectPreset(presetId: string): void {
    const preset = EXAM_PRESETS.find(({ id }) => id === presetId);
    if (preset) {
      editor.editContent(current => applyPreset(current, preset));
    }
  }

  return (
    <ScrollContent>
      <TextField
        label={t('authoring.settings.title')}
        placeholder={t('authoring.settings.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        value={content.title}
        error={getError('title_missing', 'title_too_long')}
        onChangeText={title => editor.setFields({ title })}
      />
      <SelectField
        label={t('common.batch')}
        options={(batches ?? []).map(batch => ({
          value: batch.id,
          label: batch.name,
          description: batch.courseTitle,
        }))}
        value={content.batchId}
        hint={getBatchHint()}
        error={getError('batch_missing')}
        onChange={batchId => editor.setFields({ batchId })}
      />

      <SectionHeader title={t('authoring.settings.format')} />
      <Field
        label={t('authoring.settings.preset')}
        isLabelHidden
        hint={
          matchingPreset
            ? t('authoring.settings.presetApplied', { count: matchingPreset.questionCount })
            : t('authoring.settings.presetHint')
        }
      >
        <PillGroup
          layout="wrap"
          options={EXAM_PRESETS.map(({ id }) => ({
            value: id,
            label: t(`authoring.presets.${id}`),
          }))}
          value={matchingPreset?.id ?? null}
          onChange={selectPreset}
        />
      </Field>
      <Row gap="md" align="flex-start">
        {!hasSections && (
          <Column fill>
            <CountField
              label={t('authoring.settings.duration')}
              value={content.durationMin}
              error={getError('duration_invalid')}
              onChange={durationMin => editor.setFields({ durationMin })}
            />
          </Column>
        )}
        <Column fill>
          <MarksField
            label={t('authoring.settings.penalty')}
            hint={t('authoring.settings.penaltyHint')}
            value={content.negativeMark}
            error={getError('penalty_invalid')}
            onChange={negativeMark => editor.setFields({ negativeMark })}
          />
        </Column>
      </Row>
      <SectionFields
        content={content}
        editor={editor}
        error={getError('section_invalid', 'section_total_mismatch', 'duration_invalid')}
      />

      <SectionHeader title={t('authoring.settings.window')} />
      <WindowFields
        content={content}
        editor={editor}
        currentTime={currentTime}
        error={getError('closing_time_passed', 'closes_before_opening')}
      />

      <SectionHeader title={t('authoring.settings.review')} />
      <RowGroup>
        {REVIEW_POLICIES.map(reviewPolicy => (
          <ChoiceRow
            key={reviewPolicy}
            title={t(`authoring.reviewPolicies.${reviewPolicy}.title`)}
            subtitle={t(`authoring.reviewPolicies.${reviewPolicy}.hint`)}
            isSelected={content.reviewPolicy === reviewPolicy}
            onPress={() => editor.setFields({ reviewPolicy })}
          />
        ))}
      </RowGroup>
      <Button
        variant="dangerTint"
        icon={Trash}
        label={t('authoring.editor.deleteDraft')}
        onPress={onDelete}
      />
    </ScrollContent>
  );
}
