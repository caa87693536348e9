import { isKeyErrorCode } from '@lamplight/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../../components';
import { OptionList } from '../../../components/questions';
import { QuestionSummary } from '../QuestionSummary';
import { findItemProblem, type ImportItem } from './importItems';

interface ImportItemCardProps {
  item: ImportItem;
  onChooseKey: (correctIndex: number) => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function ImportItemCard({
  item,
  onChooseKey,
  onEdit,
  onRemove,
}: ImportItemCardProps): ReactNode {
  const { t } = useTranslation();
  const problemCode = findItemProblem(item);
  const lineText = t('authoring.import.line', { number: item.lineNumber });
  const summary = (
    <>
      <Row justify="space-between">
        <Badge
          tone={problemCode ? 'error' : 'success'}
          label={t(problemCode ? 'authoring.import.needsAttention' : 'authoring.import.ready')}
        />
        <Text variant="caption" color="textSecondary">
          {lineText}
        </Text>
      </Row>
      <QuestionSummary
        question={item.question}
        problemCode={problemCode}
        isExpanded={isKeyErrorCode(problemCode)}
      />
    </>
  );

  if (problemCode === undefined) {
    return (
      <Card gap="sm" accessibilityLabel={`${lineText}: ${item.question.text}`} onPress={onEdit}>
        {summary}
      </Card>
    );
  }
  const editLabel = t(isKeyErrorCode(problemCode) ? 'common.edit' : 'authoring.import.fix');
  return (
    <Card gap="sm">
      {summary}
      {isKeyErrorCode(problemCode) && (
        <OptionList options={item.question.options} onSelect={onChooseKey} />
      )}
      <Row gap="lg" justify="flex-end">
        <Button
          variant="text"
          label={t('common.remove')}
          accessibilityLabel={`${t('common.remove')}: ${lineText}`}
          onPress={onRemove}
        />
        <Button
          variant={isKeyErrorCode(problemCode) ? 'secondary' : 'strong'}
          isCompact
          icon={Pencil}
          label={editLabel}
          accessibilityLabel={`${editLabel}: ${lineText}`}
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}
