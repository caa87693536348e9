import type { DraftQuestion } from '@lamplight/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  ItemList,
  ListRow,
  Notice,
  PillGroup,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
  type Option,
} from '../../../components';
import { ImportFixSheet } from './ImportFixSheet';
import { ImportItemCard } from './ImportItemCard';
import { findItemProblem, isBlockingItem, type ImportItem } from './importItems';
import type { ImportReview, QuestionImport } from './useQuestionImport';

type ReviewFilter = 'attention' | 'all' | 'skipped';

function ReviewSummary({ items }: { items: ImportItem[] }): ReactNode {
  const { t } = useTranslation();
  const problemCount = items.filter(findItemProblem).length;
  const readyCount = items.length - problemCount;
  const title =
    problemCount === 0
      ? t('authoring.import.allReady', { count: readyCount })
      : t('authoring.import.summary', { readyCount, count: problemCount });
  const problemHint = items.some(isBlockingItem) ? 'blockedHint' : 'keyHint';
  return (
    <Card variant="feature" gap="sm">
      <Text variant="heading" color="onFeature" aria-live="polite">
        {title}
      </Text>
      <ProgressBar
        fraction={readyCount / Math.max(items.length, 1)}
        trackColor="featureFill"
        accessibilityLabel={title}
      />
      <Text variant="caption" color="onFeatureSecondary">
        {t(`authoring.import.${problemCount === 0 ? 'readyHint' : problemHint}`)}
      </Text>
    </Card>
  );
}

export function ImportReviewView({
  review,
  correctItem,
  returnToText,
  addQuestions,
}: QuestionImport & { review: ImportReview }): ReactNode {
  const { t } = useTranslation();
  const { items, skippedLines } = review;
  const flaggedItems = items.filter(item => item.hadProblem);
  const [filter, setFilter] = useState<ReviewFilter>(flaggedItems.length > 0 ? 'attention' : 'all');
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedItem = items.find(item => item.id === editedId);

  function changeQuestion(item: ImportItem, changes: Partial<DraftQuestion>): void {
    const question = { ...item.question, ...changes };
    const hadProblem = item.hadProblem || findItemProblem({ ...item, question }) !== undefined;
    correctItem(item.id, { question, errorCode: item.errorCode, hadProblem });
  }

  function confirmItem({ id, question, hadProblem }: ImportItem): void {
    correctItem(id, { question, errorCode: null, hadProblem });
    setEditedId(null);
  }

  const filters: (Option<ReviewFilter> | false)[] = [
    (flaggedItems.length > 0 || filter === 'attention') && {
      value: 'attention',
      label: `${t('authoring.import.toCheck')} ${flaggedItems.filter(findItemProblem).length}`,
    },
    { value: 'all', label: `${t('common.all')} ${items.length}` },
    skippedLines.length > 0 && {
      value: 'skipped',
      label: `${t('authoring.import.skipped')} ${skippedLines.length}`,
    },
  ];
  const empty = {
    icon: CircleCheck,
    tone: 'success',
    title: t('authoring.import.emptyTitle'),
    message: t('authoring.import.emptyMessage'),
  } as const;

  return (
    <Screen
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <>
          <ScreenHeader
            title={t('authoring.import.reviewTitle')}
            actions={
              <IconButton
                icon={FilePen}
                accessibilityLabel={t('authoring.import.editText')}
                onPress={returnToText}
              />
            }
          />
          <PillGroup
            options={filters.filter(option => option !== false)}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        <Button
          fill
          label={t('authoring.import.add', { count: items.length })}
          isDisabled={items.length === 0 || items.some(isBlockingItem)}
          onPress={addQuestions}
        />
      }
    >
      {filter === 'skipped' ? (
        <ItemList
          state={{
            status: 'content',
            data: skippedLines.map((line, index) => ({ ...line, id: String(index) })),
          }}
          header={
            <Notice
              message={t('authoring.import.skippedHint')}
              action={{ label: t('authoring.import.editText'), onPress: returnToText }}
            />
          }
          empty={empty}
          renderItem={line => (
            <ListRow
              title={line.text}
              subtitle={t('authoring.import.line', { number: line.lineNumber })}
            />
          )}
        />
      ) : (
        <ItemList
          key={filter}
          state={{ status: 'content', data: filter === 'attention' ? flaggedItems : items }}
          header={<ReviewSummary items={items} />}
          empty={empty}
          renderItem={item => (
            <ImportItemCard
              item={item}
              onChooseKey={correctIndex => changeQuestion(item, { correctIndex })}
              onEdit={() => setEditedId(item.id)}
              onRemove={() => correctItem(item.id, null)}
            />
          )}
        />
      )}
      {editedItem && (
        <ImportFixSheet
          item={editedItem}
          onChange={changes => changeQuestion(editedItem, changes)}
          onConfirm={() => confirmItem(editedItem)}
          onRemove={() => correctItem(editedItem.id, null)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
